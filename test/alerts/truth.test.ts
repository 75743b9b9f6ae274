import { NO_FAULTS } from '@/dev/bar/faults';
import { changeBar, changeModule, inTurn } from '@/domain/edits';
import { dismissNotices } from '@/redux/alertThunks';
import { disconnect, reconnect } from '@/redux/connectThunks';
import {
  chooseMode,
  chooseResponsiveness,
  enableModule,
  moveWings,
  nudgeForkHeight,
  operate,
  resend,
  switchOff,
  switchOn,
} from '@/redux/controlThunks';
import { editBar } from '@/redux/editThunks';
import { selectHasStatus } from '@/redux/notices';

import { barWith, connectedRig, createRig, runningRig, upTo } from '../support/rig';
import { fault, history, rows, sounding, titles } from './watching';

const nudge = nudgeForkHeight('tearHeightMm', 1, false);
const rowsOff = (positions) =>
  inTurn(...positions.map((position) => changeModule(`north-m${position}`, { enabled: false })));

describe('a failed command', () => {
  test.each([
    [
      'Power off',
      { nakReason: 'hot', onlyCommands: 'PWR' },
      switchOff(),
      'Bar refused to switch off',
    ],
    [
      'a row',
      { ignoreCommands: true, onlyCommands: 'EN;7;0' },
      enableModule('north-m2', false),
      'Bar did not respond',
    ],
    [
      'Unfold',
      { nakReason: 'pin', onlyCommands: 'CMD' },
      moveWings('unfold'),
      'Bar refused a command',
    ],
    [
      'the mode',
      { nakReason: 'no', onlyCommands: 'MODE' },
      chooseMode('knife'),
      'Bar refused a command',
    ],
  ])(
    'for %s outlasts other successes, and ends with its own',
    async (_name, faults, ask, title) => {
      const rig = await runningRig();
      rig.bar.setFaults(faults);
      await rig.act(ask, 6000);
      await rig.act(nudge, 6000);
      expect(rig.status()).toMatchObject({ tone: 'alarm', title });
      expect(rows(rig)).toEqual([title]);

      rig.bar.setFaults(NO_FAULTS);
      await rig.act(ask);
      expect([rig.status().tone, rows(rig)]).toEqual(['calm', [`${title} (cleared)`]]);
    },
  );

  test('outlasts a reconnect, and ends when dismissed', async () => {
    const rig = await connectedRig();
    rig.bar.setFaults({ nakReason: 'no', onlyCommands: 'EN;7;0' });
    await rig.act(enableModule('north-m2', false));
    rig.link.drop();
    await rig.clock.advance(5000);
    expect(rig.status().advice).toBe('Module 2 off: no. Try again.');
    await rig.act(dismissNotices());
    expect(rows(rig)).toEqual(['Bar refused a command (cleared)']);
  });

  test('has a row of its own, in which its repeats are counted', async () => {
    const rig = await runningRig();
    rig.bar.setFaults({ nakReason: 'no' });
    const row2Off = enableModule('north-m2', false);
    const others = [
      enableModule('north-m3', false),
      chooseMode('knife'),
      chooseResponsiveness('fast'),
      nudge,
    ];
    for (const gesture of [row2Off, row2Off, ...others, row2Off]) await rig.act(gesture, 300);
    expect(history(rig).map(({ times, cleared }) => [times, cleared])).toEqual(
      [3, 1, 1, 1, 1].map((times) => [times, false]),
    );
    expect(rig.feedback.toasts).toHaveLength(7);
  });

  test.each([{ nakReason: 'no' }, { ignoreCommands: true }])(
    'for 24 rows at once is one row and one toast: %j',
    async (faults) => {
      const rig = await runningRig(barWith(upTo(24)));
      rig.bar.setFaults({ ...faults, onlyCommands: ';0' });
      await rig.act(operate(rowsOff(upTo(24))), 20_000);
      expect(history(rig)).toMatchObject([
        { times: 1, advice: expect.stringMatching(/^Module 1 off and 23 more: no/) },
      ]);
      expect(rig.feedback.toasts).toHaveLength(1);
    },
  );
});

describe('a male row that is not confirmed off', () => {
  const fourToOne = (shift) => changeBar({ pattern: { blocks: [4, 1], shift, mirrored: false } });

  test('is named by the alarm until it is off, or no longer male', async () => {
    const rig = await runningRig(barWith(upTo(12)));
    rig.bar.setFaults({ nakReason: 'stuck' });
    await rig.act(operate(inTurn(fourToOne(0), rowsOff([5, 10]))), 2000);
    expect([titles(rig), sounding(rig)]).toEqual([['Male rows 5 and 10 are not off'], true]);

    rig.bar.setFaults(NO_FAULTS);
    await rig.act(operate(rowsOff([5])));
    expect(titles(rig)).toEqual(['Male row 10 is not off']);
    await rig.act(operate(fourToOne(1)));
    expect(titles(rig)).toEqual([]);

    await rig.act(operate(inTurn(fourToOne(0), rowsOff([10]))), 10);
    expect(titles(rig)).toEqual([]);
  });

  test('is named when a sync cannot set it', async () => {
    const rig = await createRig(inTurn(fourToOne(0), rowsOff([5]))(barWith(upTo(8))));
    rig.bar.setFaults({ nakReason: 'stuck', onlyCommands: 'EN;5' });
    await rig.connect();
    expect(titles(rig)).toEqual(['Male row 5 is not off', 'Sync incomplete']);
  });
});

describe('the link', () => {
  test('a bar that a blip stopped is red, is in the history, and outranks a module', async () => {
    const rig = await runningRig();
    await fault(rig, { silentAddresses: [7] }, 5000);
    rig.link.drop();
    await rig.clock.advance(1500);
    expect(rows(rig)).toEqual(['Switched off after reconnecting', 'Module 2 is missing']);
    await rig.clock.advance(20_000);
    expect(rig.status().tone).toBe('alarm');
    expect(rows(rig)).toEqual(titles(rig));
  });

  test('a hung controller is one alert, which becomes Lost', async () => {
    const rig = await connectedRig(barWith(upTo(24)));
    for (const times of [1, 2]) {
      await fault(rig, { hung: true }, 3500);
      expect(titles(rig)).toEqual(['The bar is silent']);
      await rig.clock.advance(5000);
      expect(history(rig)).toMatchObject([{ title: 'Link lost', times, cleared: false }]);
      await fault(rig, NO_FAULTS, 12_300);
    }
  });

  test('a restart is told until the driver switches on again', async () => {
    const rig = await runningRig();
    await rig.clock.advance(10_000);
    rig.bar.reboot(3000);
    await rig.clock.advance(20_000);
    await rig.act(dismissNotices());
    expect([rows(rig), sounding(rig)]).toEqual([['The bar went quiet'], true]);
    await rig.act(switchOn(), 1);
    expect(sounding(rig)).toBe(false);
    await rig.clock.advance(2000);
    expect([rig.bar.powered, titles(rig)]).toEqual([true, []]);
  });

  test('Lost says that the bar may run only when it may, and why reconnecting fails', async () => {
    const rig = await runningRig();
    await fault(rig, { outOfRange: true }, 8000);
    expect(rig.status().advice).toMatch(/^The bar may still be running\..*out of range/);
    await fault(rig, NO_FAULTS, 8000);
    await fault(rig, { hung: true }, 20_000);
    expect(rig.status().advice).toMatch(/^Its radio connects/);
  });

  test('a toast ends with its cause', async () => {
    const rig = await connectedRig();
    await fault(rig, { outOfRange: true }, 6000);
    expect([rig.feedback.toasts, rig.feedback.ended]).toEqual([['Link lost'], []]);
    rig.bar.setFaults(NO_FAULTS);
    await rig.act(reconnect(), 1000);
    expect(rig.feedback.ended).toEqual(['Link lost']);
  });

  test('disconnecting clears every alert and keeps the history', async () => {
    const rig = await runningRig();
    await fault(rig, { silentAddresses: [7], nakReason: 'no', onlyCommands: 'FH' }, 5000);
    await rig.act(nudge);
    await rig.act(disconnect(), 2000);
    expect([titles(rig), history(rig).map(({ cleared }) => cleared)]).toEqual([[], [true, true]]);
  });
});

describe('Sync incomplete', () => {
  test('names the kinds that the bar never answered, with one toast', async () => {
    const rig = await createRig();
    rig.bar.setTraits({ ignoredKeys: ['RS', 'TM', 'FN', 'FH'] });
    rig.bar.setFaults({ nakReason: 'jammed', onlyCommands: 'H0;23' });
    await rig.connect(60_000);
    expect(rig.alerts()).toMatchObject([
      {
        advice:
          'Never answered: responsiveness, operating times, control modules and fork heights. Not set: Module 3 height',
        detail: 'The bar said: jammed.',
      },
    ]);
    expect(rig.feedback.toasts).toEqual(['Sync incomplete']);
  });

  test('is not cleared while a Resend is under way', async () => {
    const rig = await createRig();
    rig.bar.setFaults({ nakReason: 'no', onlyCommands: 'H0' });
    await rig.connect(4000);
    await rig.act(resend(), 10);
    expect(rows(rig)).toEqual(['Sync incomplete']);
    await rig.clock.advance(2000);
    expect([rows(rig), rig.feedback.toasts.length]).toEqual([['Sync incomplete ×2'], 2]);
    rig.bar.setFaults(NO_FAULTS);
    await rig.act(resend());
    expect(rows(rig)).toEqual(['Sync incomplete ×2 (cleared)']);
  });
});

describe('in place of cable advice', () => {
  test.each([
    ['No module has reported yet', (bar) => bar.setFaults({ silentAddresses: [11, 7, 23] })],
    ['The bar reports other addresses', (bar) => bar.setTraits({ ownAddresses: [1, 2, 3] })],
  ])('%s', async (title, prepare) => {
    const rig = await createRig();
    prepare(rig.bar);
    await rig.connect(20_000);
    expect([titles(rig), rows(rig), rig.feedback.toasts]).toEqual([[title], [title], [title]]);
    expect(rig.status().advice).not.toContain('cable');
  });

  test('a new diagnosis of the same module gets a row of its own', async () => {
    const rig = await createRig();
    rig.bar.setFaults({ silentAddresses: [11, 7, 23] });
    await rig.connect(6000);
    await fault(rig, { silentAddresses: [7] }, 6000);
    expect(rows(rig)).toEqual([
      expect.stringMatching(/^Modules? .*2.* missing$/),
      'No module has reported yet (cleared)',
    ]);
    expect(rig.feedback.toasts).toEqual(['No module has reported yet', 'Module 2 is missing']);
  });

  test('The bar answers in words that the app does not know', async () => {
    const rig = await createRig();
    rig.bar.setFaults({ silentAddresses: [11, 7, 23] });
    await rig.connect(500);
    for (let line = 0; line < 30; line++) {
      rig.hear('MOD 7 OK');
      await rig.clock.advance(333);
    }
    expect(rows(rig)).toEqual(['The bar answers in words that the app does not know']);
  });

  test('also when every line turns unreadable, which ends as Lost', async () => {
    const rig = await connectedRig();
    await fault(rig, { unknownWords: true }, 4000);
    expect(titles(rig)).toEqual(['The bar answers in words that the app does not know']);
    await rig.clock.advance(15_000);
    expect(rows(rig)).toEqual(['Link lost']);
    expect(rig.status().advice).toContain('words that the app does not know');
  });
});

test('Could not save is one banner, also with no link, until a write succeeds', async () => {
  const rig = await createRig();
  const { beforeWrite } = rig.storage;
  const edit = editBar('north', rowsOff([1]));
  rig.storage.failWrites();
  for (let attempt = 0; attempt < 5; attempt++) await rig.act(edit, 5000);
  expect([rig.status().title, selectHasStatus(rig.store.getState())]).toEqual([
    'Could not save',
    true,
  ]);
  expect([rig.feedback.toasts, rows(rig)]).toEqual([['Could not save'], ['Could not save']]);
  rig.storage.beforeWrite = beforeWrite;
  await rig.act(edit);
  expect(selectHasStatus(rig.store.getState())).toBe(false);
});
