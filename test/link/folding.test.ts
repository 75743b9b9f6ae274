import { changeBar } from '@/domain/edits';
import { moveWings, switchOff } from '@/redux/controlThunks';
import { selectFoldObstacle } from '@/redux/selectors';

import { barWith, connectedRig, runningRig } from '../support/rig';

test('the wings count as moving on the ACK, and settle on the bar’s report', async () => {
  const rig = await runningRig();
  await rig.act(moveWings('unfold'), 29);
  expect(rig.live().fold).toEqual({ state: 'folded', requested: 'unfold' });
  await rig.clock.advance(1);
  expect(rig.live().fold).toEqual({ state: 'unfolding', requested: null });
  await rig.clock.advance(4000);
  expect(rig.live().fold.state).toBe('unfolded');
});

test('nothing is sent with power off, with folding type None, or while the wings move', async () => {
  const off = await connectedRig();
  const rigid = await runningRig(changeBar({ foldingType: 'none' })(barWith([1])));
  const moving = await runningRig();
  await moving.act(moveWings('unfold'));
  moving.sent();
  for (const rig of [off, rigid, moving]) {
    await rig.act(moveWings('fold'));
    expect(rig.sent()).toEqual([]);
  }
});

test('a report ends the retries, and an ACK after it does not undo it', async () => {
  const rig = await runningRig();
  rig.bar.setFaults({ ignoreCommands: true });
  await rig.act(moveWings('unfold'));
  rig.hear('FOLD;UNFOLDED');
  await rig.clock.advance(2000);
  const [{ sequence }, ...retries] = rig.writes();
  rig.hear(`ACK;${sequence}`);
  await rig.clock.advance(40_000);
  expect(retries).toEqual([]);
  expect([rig.live().fold.state, rig.alerts()]).toEqual(['unfolded', []]);
});

test('no final report within 30 s raises an alert and allows both buttons', async () => {
  const rig = await runningRig();
  rig.bar.setFaults({ withholdFoldReport: true });
  await rig.act(moveWings('unfold'), 20_000);
  rig.hear('FOLD;unfolding');
  await rig.clock.advance(10_029);
  expect(rig.alerts()).toEqual([]);
  await rig.clock.advance(1);
  expect(rig.alerts()).toMatchObject([{ kind: 'foldTimeout' }]);
  expect([rig.live().fold.state, selectFoldObstacle(rig.store.getState())]).toEqual([
    'unknown',
    null,
  ]);

  rig.hear('FOLD;unfolded');
  expect(rig.alerts()).toEqual([]);
});

test.each([
  ['Power off', (rig) => rig.dispatch(switchOff())],
  ['a lost link', (rig) => rig.bar.setFaults({ outOfRange: true })],
])('%s in mid-movement leaves the wings unknown', async (_name, interrupt) => {
  const rig = await runningRig();
  await rig.act(moveWings('unfold'));
  interrupt(rig);
  await rig.clock.advance(100);
  expect(rig.live().fold.state).toBe('unknown');
  await rig.clock.advance(40_000);
  expect(rig.alerts().map(({ kind }) => kind)).not.toContain('foldTimeout');
});

test('a report of where the wings were before the command does not hide that they move', async () => {
  const rig = await runningRig();
  await rig.act(moveWings('unfold'), 5);
  rig.hear('FOLD;folded');
  await rig.clock.advance(100);
  expect([rig.bar.foldState, rig.live().fold.state]).toEqual(['unfolding', 'unfolding']);
});

test('such a report does not end the retries, and an unanswered command still alerts', async () => {
  const rig = await runningRig();
  rig.bar.setFaults({ ignoreCommands: true });
  await rig.act(moveWings('unfold'));
  rig.hear('FOLD;folded');
  await rig.clock.advance(4000);
  expect([rig.sent(), rig.feedback.toasts]).toEqual([
    Array(3).fill('CMD;UNFOLD'),
    ['Bar did not respond'],
  ]);
});

test('folding type Manual keeps the commands, and hints to move the wings by hand', async () => {
  const rig = await runningRig(changeBar({ foldingType: 'manual' })(barWith([1])));
  await rig.act(moveWings('unfold'));
  expect(rig.sent()).toEqual(['CMD;UNFOLD']);
  expect(rig.status().advice).toContain('by hand');
});

test('a bar that may be on is not said to need Power on', async () => {
  const rig = await runningRig();
  rig.bar.setFaults({ loseAcks: true });
  await rig.act(switchOff(), 5000);
  expect(selectFoldObstacle(rig.store.getState())).toBe('doubt');
  rig.bar.setFaults({ loseAcks: false });
  await rig.act(switchOff(), 2000);
  expect(selectFoldObstacle(rig.store.getState())).toBe('power');
});
