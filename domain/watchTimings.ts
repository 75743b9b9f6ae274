/** The spans of alarms and background work, in milliseconds. The manual quotes them from here. */
export const WATCH_MS = {
  /** With no answer from the bar for this long, the phone stops ringing and may go to sleep. */
  giveUpAfter: 10 * 60_000,
  /** iOS shows "Tasselhand has stopped watching the bar" this long after the app last ran. */
  stoppedWatchingAfter: 10_000,
  /** Android replaces a window within this time. One that stays closed was swiped away. */
  windowReturnsWithin: 2000,
  /** How long an app that was swiped away waits for the ACK of its last Power off. */
  lastAckWithin: 1000,
  /** A call or another app can pause the alarm, so it is started again this often. */
  renewAlarmEvery: 2000,
  testAlarmFor: 6000,
} as const;
