const STRENGTHS = [
  { fromDbm: -65, word: 'Strong' },
  { fromDbm: -80, word: 'Fair' },
] as const;

export const strengthOf = (dbm: number) =>
  STRENGTHS.find(({ fromDbm }) => dbm >= fromDbm)?.word ?? 'Weak';

/** "Strong · −52 dBm". */
export const signalWords = (dbm: number): string =>
  `${strengthOf(dbm)} · ${`${dbm}`.replace('-', '−')} dBm`;
