/** Every span that the link works by, in milliseconds. The manual quotes them from here. */
export const LINK_MS = {
  pingEvery: 2000,
  /** How long the last of the missed PONGs is awaited. */
  lastPongWithin: 500,
  /** The first answer can be lost while notifications start, so a probe soon asks again. */
  probeAgainAfter: 500,
  probeFor: 5000,

  retryAfter: 1500,
  /** The first write and both retries. */
  giveUpAfter: 4500,
  /** No answer counts as overdue sooner than this, however quick the bar is. */
  earliestOverdue: 100,
  /** Commands overlap only while an answer takes no longer than this, */
  quickRoundTrip: 250,
  /** and no more than this longer than a PONG, */
  quickWork: 60,
  /** and the answers to overlapped commands follow each other within this. */
  quickSpacing: 95,

  /** A gap in the bar's traffic that is this much longer than its usual ones is a pause. */
  pauseMargin: 500,
  /** A pause of this length is shown while it lasts. */
  silentAfter: 2000,

  /** Just under 3 s, so that the alert is drawn within them. */
  moduleMissingAfter: 2950,
  foldReportWithin: 30_000,

  reconnectWithin: 5000,
  /** Keeps attempts that fail instantly from spinning. */
  reconnectAtMostEvery: 250,
  retryLostEvery: 5000,
  /** Time for the last Power off to leave the radio before it is disconnected. */
  farewell: 300,
  /** After this long with monitoring paused, the bar may have stopped itself. */
  awayLimit: 6000,
  /** Likewise after this long between two PONGs. */
  silenceLimit: 8000,

  /** The wait doubles with each refusal, up to the next figure. */
  repeatRefusedPowerOffAfter: 250,
  repeatPowerOffEvery: 5000,
  /** A tap this soon after switching off is the cab bouncing. */
  restAfterPowerOff: 1000,
  /** Power on this soon after a sync does not send the settings again. */
  syncStaysFresh: 5000,
  /** A bar whose sync takes longer gets its settings again only after a sign of a restart. */
  slowSync: 4000,
} as const;

export const MISSED_PONGS = 3;
export const RETRIES = 2;
