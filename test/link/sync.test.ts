import { NO_FAULTS } from '@/dev/bar/faults';
import { changeTimings, setInitialHeight } from '@/domain/edits';
import { removeModule } from '@/domain/modules';
import { saveModule } from '@/redux/barThunks';
import { chooseMode, enableModule, resend, switchOn } from '@/redux/controlThunks';
import { saveEdit } from '@/redux/saveThunks';
import { selectControlsReady } from '@/redux/selectors';

import { barWith, connectedRig, createRig, upTo } from '../support/rig';

test('a connection syncs every setting in order, by address', async () => {
  const rig = await createRig();
  await rig.connect();
  // prettier-ignore
  expect(rig.writes().map(({ frame }) => frame)).toEqual([
    'SET;PWR;ALL;0', 'SET;MODE;ALL;T',
    'SET;RS;D;60', 'SET;RS;A;60', 'SET;RS;R;150',
    'SET;TM;C;200', 'SET;TM;T;150', 'SET;TM;D;100', 'SET;TM;A;100', 'SET;TM;F;2000',
    'SET;FN;F;11', 'SET;FN;U;11', 'SET;FN;P;11', 'SET;FN;H;11',
    'SET;EN;11;1', 'SET;EN;7;1', 'SET;EN;23;1',
    'SET;H0;11;300', 'SET;H0;7;300', 'SET;H0;23;300',
    'SET;FH;C;1000', 'SET;FH;T;1100',
  ].map((command, index) => `#${index + 1} ${command}`));
  expect(rig.status()).toEqual({
    tone: 'calm',
    title: 'Switched off · Folded',
    advice: '3 of 3 modules enabled, all reporting',
  });
});

test('connecting stores the device and the time of use', async () => {
  const rig = await connectedRig();
  expect((await rig.stored()).bar).toMatchObject({
    deviceName: 'BAR-7F21',
    lastUsedAt: '2027-07-14T06:40:00.330Z',
  });
});

test.each([
  ['PWR', ['SET;PWR;ALL;0']],
  ['MODE', ['SET;PWR;ALL;0', 'SET;MODE;ALL;T']],
])('%s goes alone, and controls wait for the sync', async (onlyCommands, expected) => {
  const rig = await createRig();
  rig.bar.setFaults({ loseAcks: true, onlyCommands });
  await rig.connect(1000);
  await rig.act(switchOn(), 100);
  expect(rig.sent()).toEqual(expected);
  expect(selectControlsReady(rig.store.getState())).toBe(false);
});

test('a NAK gives Sync incomplete, keeps what is stored, and Resend sends just what failed', async () => {
  const rig = await createRig();
  await rig.act(saveEdit(rig.barId, setInitialHeight('north-m2', 'tire', 420)));
  rig.bar.setFaults({ nakReason: 'jammed', onlyCommands: 'H0;7' });
  await rig.connect();
  expect(rig.status()).toMatchObject({
    title: 'Sync incomplete',
    advice: 'Not set: Module 2 height',
  });
  expect(await rig.stored()).toMatchObject({
    pending: ['initialHeight:7'],
    modules: { 1: { initialHeightTireMm: 420 } },
  });

  rig.bar.setFaults(NO_FAULTS);
  rig.sent();
  await rig.act(resend());
  expect(rig.sent()).toEqual(['SET;H0;7;420']);
  expect(rig.status().tone).toBe('calm');
  expect((await rig.stored()).pending).toEqual([]);
});

test('a refused Power off holds the sync back, which follows its ACK by itself', async () => {
  const rig = await createRig();
  rig.bar.setFaults({ nakReason: 'busy', onlyCommands: 'PWR' });
  await rig.connect();
  expect(new Set(rig.sent())).toEqual(new Set(['SET;PWR;ALL;0']));
  expect(rig.live().settings).toMatchObject({ syncing: false, failed: { length: 21 } });

  rig.bar.setFaults(NO_FAULTS);
  await rig.clock.advance(2000);
  expect([rig.sent().length, rig.status().tone]).toEqual([22, 'calm']);
});

test('a refused mode holds back nothing else, and its heights follow it again on Resend', async () => {
  const rig = await createRig();
  rig.bar.setFaults({ nakReason: 'busy', onlyCommands: 'MODE' });
  await rig.connect();
  expect(rig.sent()).toHaveLength(22);
  expect(rig.live().settings.failed).toMatchObject([{ key: 'mode' }]);

  rig.bar.setFaults(NO_FAULTS);
  await rig.act(resend());
  expect(rig.sent()).toEqual(['SET;MODE;ALL;T', 'SET;H0;11;300', 'SET;H0;7;300', 'SET;H0;23;300']);
});

test.each([
  [['RS', 'TM', 'FN', 'FH'], 14, { 'EN;12': '1', 'H0;12': '300' }],
  [['EN'], 12, { 'H0;12': '300', 'FH;T': '1100' }],
  [['MODE'], 1, { 'H0;12': '300', 'FH;T': '1100' }],
])(
  'silence about %j holds back no other key, and the bar can still be run',
  async (ignoredKeys, failed, held) => {
    const rig = await createRig(barWith(upTo(12)));
    rig.bar.setTraits({ ignoredKeys, bufferBytes: 64 });
    await rig.connect(8000);
    expect(rig.bar.held).toMatchObject(held);
    await rig.clock.advance(10_000);
    expect(rig.live().settings).toMatchObject({ syncing: false, failed: { length: failed } });

    expect(await rig.act(switchOn())).toBe('incomplete');
    expect(await rig.act(switchOn(true), 2000)).toBe('on');
  },
);

test('a bar that refuses the cutting height still gets the tearing height, which may make room', async () => {
  const rig = await createRig();
  rig.bar.setFaults({ nakReason: 'above tearing', onlyCommands: 'FH;C' });
  await rig.connect();
  expect(rig.bar.held['FH;T']).toBe('1100');
  rig.bar.setFaults(NO_FAULTS);
  rig.sent();
  await rig.act(resend());
  expect([rig.sent(), rig.status().tone]).toEqual([['SET;FH;C;1000'], 'calm']);
});

test('an offline edit is stored as pending, and the next sync clears it', async () => {
  const rig = await createRig();
  await rig.act(saveEdit(rig.barId, changeTimings({ foldStepMs: 3500 })));
  expect(rig.feedback.toasts).toEqual(['Saved. It will be sent on the next connection.']);
  expect((await rig.stored()).pending).toEqual(['foldStepMs']);

  await rig.connect();
  expect(rig.bar.held['TM;F']).toBe('3500');
  expect((await rig.stored()).pending).toEqual([]);
});

test.each([
  ['knife', 'K', 250],
  ['tire', 'T', 300],
] as const)(
  'choosing %s sends the mode and then every height, and changes none that is stored',
  async (mode, code, mm) => {
    const rig = await connectedRig();
    const { modules } = await rig.stored();
    await rig.act(chooseMode(mode));
    expect(rig.sent()).toEqual([
      `SET;MODE;ALL;${code}`,
      `SET;H0;11;${mm}`,
      `SET;H0;7;${mm}`,
      `SET;H0;23;${mm}`,
    ]);
    expect(await rig.stored()).toMatchObject({ bar: { mode }, modules, pending: [] });
  },
);

test('a refused mode goes back, with the heights of both modes untouched', async () => {
  const rig = await connectedRig();
  const before = await rig.stored();
  rig.bar.setFaults({ nakReason: 'busy' });
  await rig.act(chooseMode('knife'));
  expect(rig.sent()).toEqual(['SET;MODE;ALL;K']);
  expect(await rig.stored()).toEqual(before);
  expect(rig.live().settings.failed).toEqual([]);
});

test('a refused height of a mode switch gives Sync incomplete and keeps the mode', async () => {
  const rig = await connectedRig();
  rig.bar.setFaults({ nakReason: 'jammed', onlyCommands: 'H0;23' });
  await rig.act(chooseMode('knife'));
  expect(rig.status()).toMatchObject({
    title: 'Sync incomplete',
    advice: 'Not set: Module 3 height',
  });
  expect(await rig.stored()).toMatchObject({
    bar: { mode: 'knife' },
    modules: { 2: { initialHeightKnifeMm: 250 } },
  });
});

test('an address that belongs to no module is switched off after the sync, once, with a notice', async () => {
  const rig = await createRig();
  rig.bar.addresses.unshift(30);
  await rig.connect(10_000);
  expect(rig.sent().slice(21)).toEqual(['SET;FH;T;1100', 'SET;EN;30;0']);
  expect(rig.status()).toMatchObject({
    title: 'Unlisted module switched off',
    advice: 'No module of this bar has address 30',
  });
});

test('the old address of a removed or re-addressed module is switched off', async () => {
  const rig = await connectedRig();
  await rig.act(saveEdit(rig.barId, removeModule('north-m3')), 2000);
  expect(rig.sent()).toEqual(['SET;EN;23;0']);
  await rig.act(saveModule(rig.barId, 'north-m2', { address: 9 }));
  expect(rig.sent()).toEqual(['SET;EN;7;0', 'SET;H0;9;300', 'SET;EN;9;1']);
});

test('a refusal at a module’s old address does not enable that module again', async () => {
  const rig = await connectedRig();
  rig.bar.setFaults({ nakReason: 'no such module', onlyCommands: 'EN;7' });
  await rig.act(saveModule(rig.barId, 'north-m2', { address: 9 }));
  await rig.act(enableModule('north-m2', false));
  await rig.act(resend());
  expect([rig.bar.held['EN;9'], (await rig.stored()).modules[1].enabled]).toEqual(['0', false]);
});

test('the notice on an unlisted address goes when a module takes that address', async () => {
  const rig = await createRig();
  rig.bar.addresses.push(30);
  await rig.connect(3000);
  await rig.act(saveModule(rig.barId, null, { address: 30 }));
  expect([rig.bar.held['EN;30'], rig.status().tone]).toEqual(['1', 'calm']);
});

test('one dead module does not keep the bar from being switched on', async () => {
  const rig = await createRig();
  rig.bar.setFaults({ nakReason: 'jammed', onlyCommands: 'H0;7' });
  await rig.connect();
  await rig.act(switchOn(true));
  expect([rig.bar.powered, rig.status().title]).toEqual([true, 'Sync incomplete']);
});
