/** The spans that alerts work by, in milliseconds. The manual quotes them from here. */
export const ALERT_MS = {
  /** Modules report in turn over a second, so a cable that they share fails over that long. */
  gather: 1000,
  /** A module that goes missing again this soon after its return is flickering. */
  flicker: 30_000,
  /** A flickering module that stays away this long counts as a new fault. */
  flickerBecomesFault: 10_000,
} as const;
