// The adapter on a fake of expo-audio 57 (AudioModule.kt and .swift) and of React Native's Vibration.js.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as settle } from 'node:timers/promises';

function launch() {
  const phone = {
    mode: null,
    modeAtFirstPlay: undefined,
    /** iOS throws from `play` when it cannot activate the audio session. */
    inCall: false,
    players: {},
    vibration: null,
    haptics: 0,
  };
  const createAudioPlayer = (name: string) => {
    const player = {
      loop: false,
      volume: 1,
      playing: false,
      atEnd: false,
      listeners: {},
      play() {
        if (phone.inCall) throw new Error('Session activation failed');
        phone.modeAtFirstPlay ??= phone.mode ?? 'unset';
        player.playing = !player.atEnd;
      },
      pause: () => void (player.playing = false),
      seekTo: () => settle().then(() => void (player.atEnd = false)),
      reachEnd: () => player.loop || Object.assign(player, { atEnd: true, playing: false }),
      addListener: (event, listener) => (player.listeners[event] = listener),
    };
    return (phone.players[name] = player);
  };
  jest.resetModules();
  jest.doMock('@/assets/sounds/alarm.wav', () => 'alarm');
  jest.doMock('@/assets/sounds/cue.wav', () => 'cue');
  jest.doMock('expo-audio', () => ({
    createAudioPlayer,
    setAudioModeAsync: (mode) => settle().then(() => (phone.mode = mode)),
  }));
  jest.doMock('expo-haptics', () => ({
    NotificationFeedbackType: { Error: 'error' },
    notificationAsync: () => settle().then(() => (phone.haptics += 1)),
  }));
  jest.doMock('react-native', () => ({
    Vibration: {
      // As on iOS, which ignores a pattern while another runs.
      vibrate: (_pattern, repeat) => void (phone.vibration ??= repeat ? 'repeating' : 'once'),
      cancel: () => void (phone.vibration = null),
    },
  }));
  const sounder = jest.requireActual('@/phone/sounder').createSounder();
  return { phone, sounder, ...phone.players };
}

async function wait() {
  for (let turn = 0; turn < 6; turn += 1) await settle();
}

test('the alarm loops in silent mode, over music and in the background, until it is stopped', async () => {
  const { phone, sounder, alarm } = launch();
  sounder.soundAlarm();
  await wait();
  alarm.reachEnd();
  expect([alarm.playing, phone.vibration, phone.haptics]).toEqual([true, 'repeating', 1]);
  expect(phone.modeAtFirstPlay).toEqual({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  sounder.stopAlarm();
  await wait();
  expect([alarm.playing, phone.vibration]).toEqual([false, null]);
});

test('an alarm that is stopped at once leaves nothing playing or buzzing', async () => {
  const { phone, sounder, alarm } = launch();
  sounder.soundAlarm();
  sounder.stopAlarm();
  await wait();
  expect([alarm.playing, phone.vibration]).toEqual([false, null]);
});

test('a renewal restarts an alarm that another app paused and turned down', async () => {
  const { sounder, alarm } = launch();
  sounder.soundAlarm();
  await wait();
  Object.assign(alarm, { playing: false, volume: 0.5 });
  sounder.soundAlarm();
  await wait();
  expect([alarm.playing, alarm.volume]).toEqual([true, 1]);
});

test('during a call it still vibrates, and it sounds once the call is over', async () => {
  const { phone, sounder, alarm } = launch();
  phone.inCall = true;
  sounder.playCue();
  sounder.soundAlarm();
  await wait();
  expect([alarm.playing, phone.vibration]).toEqual([false, 'repeating']);
  phone.inCall = false;
  sounder.soundAlarm();
  await wait();
  expect(alarm.playing).toBe(true);
});

test('a cue plays and vibrates once, each time', async () => {
  const { phone, sounder, cue } = launch();
  for (let time = 0; time < 2; time += 1) {
    sounder.playCue();
    await wait();
    expect([cue.playing, phone.vibration]).toEqual([true, 'once']);
    cue.reachEnd();
    expect(cue.playing).toBe(false);
  }
});

test('the player’s status events are passed on as progress', () => {
  const { sounder, alarm } = launch();
  const onProgress = jest.fn();
  sounder.onProgress(onProgress);
  alarm.listeners.playbackStatusUpdate();
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test.each(['alarm', 'cue'])('the %s is small, loud, and pitched above an engine', (name) => {
  const file = readFileSync(join(__dirname, `../../assets/sounds/${name}.wav`));
  const samples = Array.from({ length: (file.length - 44) / 2 }, (_, index) =>
    file.readInt16LE(44 + index * 2),
  ).filter(Boolean);
  const crossings = samples.filter((sample, index) => sample * samples[index - 1] < 0).length;
  const hertz = (crossings / 2 / samples.length) * file.readUInt32LE(24);
  expect(file.length).toBeLessThan(50_000);
  expect(Math.max(...samples)).toBeGreaterThan(30_000);
  expect(hertz).toBeGreaterThan(1500);
  expect(hertz).toBeLessThan(3000);
});

test('an alarm that was silenced during a call stays silent when Android resumes it', async () => {
  const { sounder, alarm } = launch();
  sounder.soundAlarm();
  sounder.stopAlarm();
  await wait();
  alarm.play();
  alarm.listeners.playbackStatusUpdate({ playing: true });
  expect(alarm.playing).toBe(false);
});
