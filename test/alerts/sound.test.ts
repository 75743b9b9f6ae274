import { ALERT_MS } from '@/alerts/timings';
import { NO_FAULTS } from '@/dev/bar/faults';
import { silence } from '@/redux/alertThunks';
import {
  enableModule,
  moveWings,
  nudgeForkHeight,
  switchOff,
  switchOn,
} from '@/redux/controlThunks';

import { barWith, connectedRig, runningRig, upTo } from '../support/rig';
import { fault, phoneOf, rows, sounding, sounds, titles } from './watching';

const refused = (gesture) => (rig) => {
  rig.bar.setFaults({ nakReason: 'no' });
  return rig.act(gesture, 2000);
};

const FAULTS = {
  Lost: (rig) => fault(rig, { stopPong: true }, 7000),
  'a silent bar': (rig) => fault(rig, { hung: true }, 3200),
  'missing modules': (rig) => fault(rig, { silentAddresses: [7, 23] }, 5000),
  'a failed row': refused(enableModule('north-m2', false)),
};
const FAULTS_OF_A_RUNNING_BAR = {
  ...FAULTS,
  'a blip': (rig) => (rig.link.drop(), rig.clock.advance(10_000)),
  'a refused Power off': refused(switchOff()),
  'an unanswered Power off': (rig) => (
    rig.bar.setFaults({ loseAcks: true }),
    rig.act(switchOff(), 5000)
  ),
  'a fold timeout': (rig) => (
    rig.bar.setFaults({ withholdFoldReport: true }),
    rig.act(moveWings('unfold'), 31_000)
  ),
};

test.each(Object.entries(FAULTS_OF_A_RUNNING_BAR))(
  'on a running bar, %s sounds without a break until Silence, which leaves the banner',
  async (_name, happen) => {
    const rig = await runningRig();
    await happen(rig);
    const banner = rig.status();
    expect([sounds(rig), phoneOf(rig).sounder.alarming, banner.tone]).toEqual([
      ['alarm'],
      true,
      'alarm',
    ]);
    await rig.act(silence());
    expect([sounds(rig), phoneOf(rig).sounder.alarming, rig.status()]).toEqual([
      ['alarm'],
      false,
      banner,
    ]);
  },
);

test.each(Object.entries(FAULTS))('with the bar off, %s gives one cue', async (_name, happen) => {
  const rig = await connectedRig();
  await happen(rig);
  expect(sounds(rig)).toEqual(['cue']);
});

test('a lesser fault of a running bar gives one cue', async () => {
  const rig = await runningRig();
  await refused(nudgeForkHeight('tearHeightMm', 1, false))(rig);
  expect(sounds(rig)).toEqual(['cue']);
});

test('a bar that did not start sounds until the driver tries again', async () => {
  const rig = await connectedRig();
  await refused(switchOn())(rig);
  expect(sounding(rig)).toBe(true);
  await rig.act(switchOn(), 1);
  expect(sounding(rig)).toBe(false);
  await rig.clock.advance(2000);
  expect([sounds(rig), rows(rig)]).toEqual([['alarm', 'alarm'], ['Bar refused a command ×2']]);
});

test('a new fault sounds after Silence, and a fault that ends takes its alarm along', async () => {
  const rig = await runningRig();
  await fault(rig, { silentAddresses: [7] }, 5000);
  await rig.act(silence());
  await fault(rig, { silentAddresses: [7, 23] }, 5000);
  expect(sounding(rig)).toBe(true);
  await fault(rig, { silentAddresses: [7] }, 1100);
  expect([sounding(rig), titles(rig)]).toEqual([false, ['Module 2 is missing']]);
});

test('disabling a missing module ends the sound at once, and the alert with the ACK', async () => {
  const rig = await runningRig();
  await fault(rig, { silentAddresses: [7], ignoreCommands: true }, 5000);
  await rig.act(enableModule('north-m2', false), 1000);
  expect([sounding(rig), rows(rig)]).toEqual([false, ['Module 2 is missing']]);
  await rig.clock.advance(4000);
  expect([sounding(rig), rows(rig)]).toEqual([
    true,
    ['Bar did not respond', 'Module 2 is missing'],
  ]);

  rig.bar.setFaults({ ignoreCommands: false });
  await rig.act(enableModule('north-m2', false), 1);
  expect([sounding(rig), titles(rig).length]).toEqual([false, 2]);
  await rig.clock.advance(500);
  expect(titles(rig)).toEqual([]);
});

test('a module that is still missing sounds when the bar is switched on', async () => {
  const rig = await connectedRig();
  await fault(rig, { silentAddresses: [7] }, 5000);
  await rig.act(switchOn(), 2000);
  await rig.act(switchOff(), 1);
  expect([sounds(rig), sounding(rig)]).toEqual([['cue', 'alarm'], false]);
});

describe('a flickering module', () => {
  async function flicker(rig, times, alsoSilent = []) {
    for (let time = 0; time < times; time++) {
      await fault(rig, { silentAddresses: [2, ...alsoSilent] }, 5000);
      await fault(rig, { silentAddresses: alsoSilent }, 2000);
    }
  }

  test('sounds once, and hides no other fault', async () => {
    const rig = await runningRig(barWith(upTo(8)));
    await flicker(rig, 8);
    expect(sounds(rig)).toEqual(['alarm']);
    await flicker(rig, 2, [7]);
    expect(sounds(rig)).toEqual(['alarm', 'alarm']);
    expect(rig.feedback.toasts).toEqual(['Module 2 is missing', 'Module 7 is missing']);
    expect(rows(rig)).toEqual(['Module 2 is missing ×10 (cleared)', 'Module 7 is missing']);
  });

  test('sounds again once it stays away, unless it was silenced', async () => {
    const rig = await runningRig(barWith(upTo(8)));
    const stayAway = () =>
      fault(rig, { silentAddresses: [2] }, 3000 + ALERT_MS.flickerBecomesFault);
    await flicker(rig, 2);
    await stayAway();
    expect(sounding(rig)).toBe(true);
    await rig.act(silence());
    await flicker(rig, 2);
    await stayAway();
    expect(sounds(rig)).toEqual(['alarm', 'alarm']);
  });

  test('is a new fault after it has been steady', async () => {
    const rig = await runningRig(barWith(upTo(8)));
    await fault(rig, { silentAddresses: [2] }, 5000);
    await rig.act(silence());
    await fault(rig, NO_FAULTS, ALERT_MS.flicker);
    await fault(rig, { silentAddresses: [2] }, 3000);
    expect(sounding(rig)).toBe(true);
  });
});
