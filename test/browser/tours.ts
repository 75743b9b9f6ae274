// Walks through every screen and state. `see` is called at each.
import { expect } from '@playwright/test';

import { NO_FAULTS } from '@/dev/bar/faults';
import { changeBar, changeModule, inTurn } from '@/domain/edits';

import { northBar, type Operator, paired } from '../support/operator';
import { barWith, upTo } from '../support/sampleConfigs';
import { pickFile, SAMPLE_BACKUP } from './pickFile';

type See = (name: string, proof: string | RegExp) => Promise<void>;

const LONG_NAME = 'Wiśniewski Meadow Wide Bar No2';
/** A name that the user gave may end in an ellipsis. */
export const MAY_BE_CUT = /Wiśniewski/;

const river = {
  ...changeBar({
    deviceId: 'far away',
    deviceName: 'BAR-19C4',
    lastUsedAt: '2026-07-14T06:40:00.000Z',
  })(barWith(upTo(12), 'river', 'River field')),
  pending: ['foldStepMs', 'initialHeight:2', 'fold'],
};

export const TOURS: Record<string, (app: Operator, see: See) => Promise<void>> = {
  async starting(app, see) {
    await app.launch();
    await see('first-run', 'No bar yet');
    await app.enterAdvanced();
    await see('advanced-no-bar', 'No bar to set up');
    await app.tap('Back', 'Add bar', 'Save');
    await see('new-bar-refused', 'Give the bar a name');
    await app.type('Name', 'North bar');
    await app.tap('Back');
    await see('discard', 'Discard your changes?');
    await app.tap('Keep editing', 'Pair');
    await see('pair', 'BAR-7F21');
    await app.tap('Close', 'Save', /^North bar/);
    await see('scan', 'Bars nearby');
    await app.fault({ ignoreCommands: true, onlyCommands: 'H0' });
    await app.tap('Connect');
    await see('syncing', 'Syncing settings…');
    await see('sync-incomplete', 'Resend');
    await app.switch('Power').click();
    await see('power-anyway', 'Switch on anyway');
  },

  async working(app, see) {
    await app.connect(
      changeBar({ foldingType: 'threeSection' })(northBar()),
      river,
      barWith(upTo(6), 'spare', 'Spare'),
    );
    await app.powerOn();
    await app.hold('Unfold');
    await see('unfolding', 'Running · Unfolding…');
    await app.switch('Module 5 enabled').click();
    await app.text('Running · Unfolded').waitFor();
    await see('control', '7 of 8 modules enabled, all reporting');
    await app.type('Tearing height', '1010');
    await see('height-refused', /must be 1,020/);
    await app.tap('Raise tearing height', 'Knife');
    await see('change-mode', 'Switch to Knife');
    await app.tap('Cancel', 'All rows', '4:1');
    await see('all-rows', 'Shift left');
    await app.tap('Close');
    await see('pattern', /^Running/);
    await app.tap('Module 3 details');
    await see('module', 'Initial cylinder height');
    await app.tap('Copy to all modules');
    await see('copy-to-all', /^Copy 300 mm/);
    await app.tap('Cancel', 'Back', 'Menu');
    await see('menu', 'Disconnect');
    await app.tap('Link check');
    await see('link-check', 'Share report');
    await app.tap('Back', 'Menu', 'Disconnect');
    await see('disconnect', 'Cancel');
    await app.tap('Cancel', 'Back');
    await see('bar-list', 'River field');
    await app.tap(/^Spare/);
    await see('other-bar-linked', 'North bar is still linked');
  },

  async faults(app, see) {
    await app.connect();
    await app.powerOn();
    await app.fault({ silentAddresses: [2] });
    await expect(app.part('toast')).toBeVisible();
    await app.fault({ ignoreCommands: true });
    await app.tap('Raise cutting height');
    await app.switch('Module 4 enabled').click();
    await see('module-missing', 'Missing');
    await app.switch('Power').click();
    await see('power-pending', 'Stopping…');
    await see('may-be-running', 'The bar may be running');
    await app.fault({ stopPong: true });
    await app.page.evaluate(() => standIn.drop());
    await see('reconnecting', 'Reconnecting');
    await see('lost', /^Next try in/);
    await app.tap(/^Alert history/);
    await see('alert-history', 'Active');
    await app.tap('Close');
    await app.fault({ ...NO_FAULTS, bluetoothOff: true });
    await see('bluetooth-off', 'Bluetooth is off');
  },

  async obstacles(app, see) {
    await app.launch([river, barWith([1], 'old', 'Old bar')], '/', (stored) =>
      stored.delete('tasselhand:timings:old'),
    );
    await see('damaged', 'Damaged');
    await pickFile(app, 'Replace from backup', SAMPLE_BACKUP);
    await see('replace-damaged', 'South bar');
    await app.tap('Back');
    await app.fault({ permissionDenied: true });
    await app.tap(/^River field/);
    await see('permission', 'Allow Bluetooth');
    await app.fault({ ...NO_FAULTS, locationOff: true });
    await see('could-not-connect', 'Could not connect');
    await app.tap('Pair another device');
    await see('location-off', 'Location is off');
    await app.fault({ ...NO_FAULTS, outOfRange: true });
    await app.tap('Retry');
    await see('scanning', /s left$/);
    await see('nothing-found', 'No bar found');
    await app.page.evaluate(() => standIn.putInReach(['twin', 'unadvertised']));
    await app.tap('Show all devices');
    await see('all-devices', 'BT05');
    await app.launch([], '/nowhere');
    await see('unknown-route', 'Nothing here');
    await app.tap('Go to your bars', 'Menu', 'Manual');
    await see('manual', 'For the driver and the technician');
    const mend = await app.sabotage('Storage.prototype.getItem');
    await app.launch([river]);
    await expect(app.text('Could not read your bars')).toBeVisible();
    await mend();
    await see('unreadable', 'Try again');
  },

  async setup(app, see) {
    await app.launch([northBar(), river], '/advanced');
    await see('gate', 'Hold to enter');
    await app.hold('Hold to enter');
    await see('advanced', 'Bar to set up');
    await app.tap('Bars');
    await see('bars', 'Choose one to edit');
    await app.tap('River field');
    await see('edit-bar', 'Edit bar');
    await app.tap('Delete bar');
    await see('delete-bar', 'Delete River field?');
    await app.tap('Cancel', 'Back', 'Back', 'Modules');
    await see('modules', 'Address 1');
    await app.tap('Module 1');
    await app.type('Hardware address', '3');
    await see('edit-module', 'Module 3 already has address 3');
    await app.tap('Remove module');
    await see('remove-module', 'Remove module 1?');
    await app.tap('Remove', 'Back', 'Control-module assignment');
    await see('assignment', 'Power master');
    await app.tap('Back', 'Operating times');
    await see('times', 'Fork close time');
    await app.tap('Back', 'Responsiveness values');
    await see('responsiveness', 'Slow');
  },

  async handover(app, see) {
    await app.connect();
    await app.powerOn();
    await app.page.evaluate(() =>
      standIn.bar.setTraits({ ownAddresses: [1, 2, 3, 4, 6, 7, 8, 21] }),
    );
    await app.enterAdvanced();
    await see('modules-found', 'Use the modules found');
    await app.tap('Use the modules found');
    await see('use-modules-found', 'Switch off and go on');
    await app.tap('Cancel', 'Operating times');
    await app.fault({ ignoreCommands: true });
    await app.field('Fork close time').fill('10000');
    await see('unsaved', 'Unsaved');
    await app.tap('Save');
    await app.page.clock.runFor(6000);
    await expect(app.part('save-summary')).toBeVisible();
    await see('save-refused', 'Fork close time');

    await app.launch();
    await pickFile(app, 'Import backup', 'Not a backup');
    await see('import-refused', 'Choose another file');
    await pickFile(app, 'Choose another file', SAMPLE_BACKUP);
    await see('import-preview', 'Add 2 bars');
  },

  async extremes(app, see) {
    const wide = barWith(upTo(24), 'wide', LONG_NAME);
    await app.connect(
      inTurn(
        paired,
        changeBar({ foldingType: 'manual', cutHeightMm: 2000, tearHeightMm: 2200 }),
        changeModule('wide-m1', { label: LONG_NAME }),
      )(wide),
    );
    await see('control-24', 'Switched off · Folded');
    await app.tap('Module 1 details');
    await see('long-module', 'Initial cylinder height');
    await app.tap('Back', 'Back');
    await see('long-list', '24 modules');
    await app.enterAdvanced();
    await app.tap('Modules');
    await see('long-modules', '24 is the most');
    await app.connect(changeBar({ foldingType: 'none', mode: 'knife' })(northBar(1)));
    await see('one-module', 'Switched off');
    await app.crashControl();
    await see('crash', 'Start again');
  },
};
