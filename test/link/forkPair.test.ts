import { changeBar } from '@/domain/edits';
import { editBar } from '@/redux/editThunks';
import { enterForkHeight, nudgeForkHeight } from '@/redux/controlThunks';

import { connectedRig, runningRig } from '../support/rig';

describe('cutting and tearing height', () => {
  test.each([
    ['1500', ['SET;FH;T;1600', 'SET;FH;C;1500']],
    ['700', ['SET;FH;C;700', 'SET;FH;T;800']],
  ])(
    'move together to %s in the order that keeps their gap, each awaiting its ACK',
    async (typed, [first, second]) => {
      const rig = await runningRig();
      await rig.act(enterForkHeight('cutHeightMm', typed, true), 29);
      expect(rig.sent()).toEqual([first]);
      await rig.clock.advance(1);
      expect(rig.sent()).toEqual([second]);
    },
  );

  test('both keep moving while Both is held', async () => {
    const rig = await runningRig();
    for (let tap = 0; tap < 20; tap++) await rig.act(nudgeForkHeight('cutHeightMm', 1, true), 10);
    expect(
      rig
        .sent()
        .map((command) => command[7])
        .join(''),
    ).toBe('TCTCTCT');
  });

  test.each([
    ['FH;T', ['SET;FH;T;1600']],
    ['FH;C', ['SET;FH;T;1600', 'SET;FH;C;1500', 'SET;FH;T;1100']],
  ])('both go back when %s is refused', async (onlyCommands, written) => {
    const rig = await runningRig();
    rig.bar.setFaults({ nakReason: 'no', onlyCommands });
    await rig.act(enterForkHeight('cutHeightMm', '1500', true));
    expect(rig.sent()).toEqual(written);
    expect(await rig.stored()).toMatchObject({
      bar: { cutHeightMm: 1000, tearHeightMm: 1100 },
      pending: [],
    });
  });

  test('come down cutting first while a higher cutting height may be on the bar', async () => {
    const rig = await runningRig();
    rig.bar.setFaults({ loseAcks: true, onlyCommands: 'FH;C;1500' });
    await rig.act(enterForkHeight('cutHeightMm', '1500', true));
    rig.sent();
    await rig.act(enterForkHeight('cutHeightMm', '1200', true));
    expect(rig.sent()).toEqual(['SET;FH;C;1200']);
    await rig.clock.advance(600);
    expect(rig.sent()).toEqual(['SET;FH;T;1300']);
  });

  test('send tearing first when the cutting height would pass the confirmed one', async () => {
    const rig = await runningRig();
    rig.bar.setFaults({ nakReason: 'no', onlyCommands: 'FH;C;1500' });
    await rig.act(enterForkHeight('cutHeightMm', '1500', true));
    rig.sent();
    await rig.act(enterForkHeight('cutHeightMm', '1200', true));
    expect(rig.sent()).toEqual(['SET;FH;T;1300', 'SET;FH;C;1200']);
  });

  test.each([
    ['tearHeightMm', '1010', false, 'Tearing height must be 1,020–2,200 mm'],
    ['cutHeightMm', '1081', false, 'Cutting height must be 600–1,080 mm'],
    ['cutHeightMm', '2150', true, 'Cutting height must be 600–2,100 mm'],
    ['tearHeightMm', '650', true, 'Tearing height must be 700–2,200 mm'],
  ] as const)(
    '%s of %s is refused with the allowed range, and nothing is sent',
    async (field, typed, both, refusal) => {
      const rig = await connectedRig();
      expect(await rig.act(enterForkHeight(field, typed, both))).toBe(refusal);
      expect(rig.sent()).toEqual([]);
    },
  );
});

test.each([
  [1019, false, []],
  [1020, true, ['SET;FH;T;1020']],
])(
  'any edit that puts tearing at %i mm over cutting at 1,000 is saved: %p',
  async (tearHeightMm, saved, sent) => {
    const rig = await connectedRig();
    expect(await rig.act(editBar('north', changeBar({ tearHeightMm })))).toMatchObject({ saved });
    expect(rig.sent()).toEqual(sent);
  },
);
