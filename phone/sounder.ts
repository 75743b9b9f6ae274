import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';

import { inOrder } from './inOrder';
import type { Sounder } from './services';

// In milliseconds. Android reads pause, buzz, pause, buzz. iOS reads pauses between 400 ms buzzes.
const ALARM_PATTERN = [0, 800, 200, 800, 200];
const CUE_PATTERN = [0, 500];

function play(player: AudioPlayer): void {
  // The library halves the volume for a call or a spoken direction, and may never restore it.
  player.volume = 1;
  player.play();
}

export function createSounder(): Sounder {
  const alarm = createAudioPlayer(require('@/assets/sounds/alarm.wav'));
  const cue = createAudioPlayer(require('@/assets/sounds/cue.wav'));
  alarm.loop = true;
  let isAlarmWanted = false;
  // When a call ends, Android resumes what it interrupted, also an alarm that was silenced since.
  alarm.addListener('playbackStatusUpdate', ({ playing }) => {
    if (playing && !isAlarmWanted) alarm.pause();
  });

  // Each has its own queue, so that the phone still vibrates when iOS refuses sound during a call.
  const speaker = inOrder();
  const motor = inOrder();
  void speaker(() =>
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    }),
  );

  /** A haptic tick alone is lost in a running tractor, so long buzzes follow it. */
  function vibrate(pattern: number[], repeat: boolean): void {
    void motor(() => notificationAsync(NotificationFeedbackType.Error));
    void motor(async () => {
      // iOS ignores a pattern while another runs.
      Vibration.cancel();
      Vibration.vibrate(pattern, repeat);
    });
  }

  return {
    soundAlarm() {
      isAlarmWanted = true;
      void speaker(async () => play(alarm));
      vibrate(ALARM_PATTERN, true);
    },

    stopAlarm() {
      isAlarmWanted = false;
      void speaker(async () => alarm.pause());
      void motor(async () => Vibration.cancel());
    },

    playCue() {
      // The seek is kept out of the queue, so that a slow one cannot hold up an alarm.
      const playNow = () => void speaker(async () => play(cue));
      cue.seekTo(0).then(playNow, playNow);
      vibrate(CUE_PATTERN, false);
    },

    onProgress(callback) {
      const subscription = alarm.addListener('playbackStatusUpdate', callback);
      return () => subscription.remove();
    },
  };
}
