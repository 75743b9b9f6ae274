import { NO_FAULTS } from '@/dev/bar/faults';
import { setInitialHeight } from '@/domain/edits';
import { dismissNotices } from '@/redux/alertThunks';
import { enterForkHeight, resend, switchOff } from '@/redux/controlThunks';
import { saveEdit } from '@/redux/saveThunks';
import { selectRemedy } from '@/redux/selectors';

import { runningRig } from '../support/rig';

test.each([
  ['Resend', resend()],
  ['typing the shown value', enterForkHeight('cutHeightMm', '1000', false)],
  ['a Save that changes nothing', saveEdit('north', setInitialHeight('north-m1', 'tire', 300))],
])('a value left in doubt by silence is named until %s sends it again', async (_name, retry) => {
  const rig = await runningRig();
  rig.bar.setFaults({ loseAcks: true });
  await rig.act(enterForkHeight('cutHeightMm', '700', false), 5000);
  await rig.act(dismissNotices());
  expect(rig.status()).toMatchObject({
    tone: 'pending',
    advice: 'May differ on the bar: Cutting height',
  });
  expect(selectRemedy(rig.store.getState())).toBe('resend');

  rig.bar.setFaults(NO_FAULTS);
  await rig.act(retry);
  expect([rig.bar.held['FH;C'], rig.status().tone]).toEqual(['1000', 'calm']);
});

test('a refused Power off points to the machine’s own stop', async () => {
  const rig = await runningRig();
  rig.bar.setFaults({ nakReason: 'busy' });
  await rig.act(switchOff());
  expect(rig.status()).toMatchObject({
    title: 'Bar refused to switch off',
    advice: 'Use the machine’s own stop. Power off: busy.',
  });
});
