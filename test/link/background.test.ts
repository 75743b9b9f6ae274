import { NO_FAULTS } from '@/dev/bar/faults';
import { appLeftScreen, appReturned } from '@/redux/connectThunks';
import { enableModule, moveWings, switchOn } from '@/redux/controlThunks';

import { connectedRig, runningRig } from '../support/rig';

async function onPhone(refusing: boolean, start = runningRig) {
  const rig = await start();
  rig.background.setRefusing(refusing);
  return rig;
}

describe.each([
  ['granted', false],
  ['refused', true],
])('leaving the screen, with background work %s,', (_answer, refusing) => {
  test.each([
    ['Power on', connectedRig, switchOn()],
    ['Unfold', runningRig, moveWings('unfold')],
  ])('ends the retries of %s', async (_name, start, gesture) => {
    const rig = await onPhone(refusing, start);
    rig.bar.setFaults({ ignoreCommands: true });
    await rig.act(gesture);
    await rig.act(appLeftScreen(), 3500);
    expect(rig.sent()).toHaveLength(1);
  });

  test('does not put off the Power off that follows an unanswered Power on', async () => {
    const rig = await onPhone(refusing, connectedRig);
    rig.bar.setFaults({ loseAcks: true });
    await rig.act(switchOn());
    await rig.act(appLeftScreen(), 4100);
    expect(rig.sent().slice(0, 2)).toEqual(['SET;PWR;ALL;1', 'SET;PWR;ALL;0']);
  });
});

describe('leaving the screen without background work', () => {
  test('briefly means a probe before controls return, and no false module alert', async () => {
    const rig = await onPhone(true);
    rig.bar.setFaults({ silentAddresses: rig.bar.addresses });
    await rig.act(appLeftScreen(), 5000);
    rig.bar.setFaults(NO_FAULTS);
    await rig.act(appReturned(), 29);
    expect(rig.live().link.status).toBe('checking');
    await rig.clock.advance(5000);
    expect([rig.status().title, rig.sent(), rig.feedback.toasts]).toEqual([
      'Running · Folded',
      [],
      ['Not watching the bar'],
    ]);
  });

  test.each([
    ['awake', (rig) => rig.clock.advance(6001)],
    ['asleep, with its monotonic clock standing still', (rig) => rig.clock.shiftWallTime(6001)],
  ])('for more than 6 s, %s, means a reconnect and a sync', async (_name, stayAway) => {
    const rig = await onPhone(true);
    await rig.act(appLeftScreen(), 0);
    await stayAway(rig);
    await rig.act(appReturned(), 2000);
    expect(rig.sent()).toHaveLength(22);
    expect(rig.status().title).toBe('Switched off after reconnecting');
  });

  test('briefly, with PINGs lost around it, does not show a bar that stopped itself as running', async () => {
    const rig = await onPhone(true);
    const { send } = rig.link;
    rig.link.send = async () => {};
    await rig.act(appLeftScreen(), 5000);
    await rig.act(appReturned(), 3500);
    rig.link.send = send;
    await rig.clock.advance(3000);
    expect([rig.bar.powered, rig.status().title]).toEqual([
      false,
      'Switched off after reconnecting',
    ]);
  });

  test.each([
    ['keeps an edit whose ACK waited behind the timers', ['ACK;23'], false, []],
    [
      'puts back an edit that is still unanswered after the probe',
      [],
      true,
      ['Bar did not respond'],
    ],
  ])('%s', async (_name, waiting, enabled, toasts) => {
    const rig = await connectedRig();
    rig.bar.setFaults({ loseAcks: true });
    await rig.act(enableModule('north-m1', false), 0);
    await rig.act(appLeftScreen(), 5000);
    waiting.forEach(rig.hear);
    await rig.act(appReturned(), 100);
    expect([rig.shown().modules[0].enabled, rig.feedback.toasts]).toEqual([enabled, toasts]);
  });
});
