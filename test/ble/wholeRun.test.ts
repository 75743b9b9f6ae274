import { enableModule, enterForkHeight, switchOn } from '@/redux/controlThunks';

import { appOnFakePhone } from './appOnFakePhone';

test.each([
  ['android30', 1],
  ['android31', 2],
  ['ios', 3],
] as const)(
  'on %s the app connects, syncs, commands and reconnects through the real adapter',
  async (phone, seed) => {
    const { clock, bar, drop, act, connect, status } = await appOnFakePhone(phone, seed);
    await connect();
    expect(Object.keys(bar.held)).toHaveLength(22);
    await act(
      switchOn(),
      enableModule('north-m2', false),
      enterForkHeight('cutHeightMm', '1,250', true),
    );
    expect(bar.held).toMatchObject({ 'PWR;ALL': '1', 'EN;7': '0', 'FH;C': '1250', 'FH;T': '1350' });
    expect(status().advice).toBe('2 of 3 modules enabled, all reporting');

    bar.setFaults({ nakReason: 'vérin bloqué ✋' });
    await act(enableModule('north-m2', true));
    expect(status().advice).toContain('vérin bloqué ✋');

    bar.setFaults({ nakReason: null });
    bar.held['FH;C'] = '600';
    drop();
    await clock.advance(10_000);
    expect(bar.held).toMatchObject({ 'PWR;ALL': '0', 'EN;7': '0', 'FH;C': '1250' });
    expect(status().title).toBe('Switched off after reconnecting');
  },
);
