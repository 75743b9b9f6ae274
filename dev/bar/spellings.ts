/** Ways to write a frame that leave it one possible meaning. They are applied in this order. */
const SPELLINGS = {
  /** `ACK;017` and `STAT;03;1;412` */
  leadingZeros: (frame: string) =>
    frame.replace(
      /^(ACK|NAK|STAT);(\d+)/,
      (_, type: string, digits: string) =>
        `${type};${digits.padStart(type === 'STAT' ? 2 : 3, '0')}`,
    ),
  /** `ACK;#17` */
  hashInAnswers: (frame: string) => frame.replace(/^(ACK|NAK);/, '$1;#'),
  /** `STAT;3;1;412.0` */
  decimalHeights: (frame: string) => (frame.startsWith('STAT') ? `${frame}.0` : frame),
  /** `ACK;17;0` and `PONG;0` */
  extraField: (frame: string) => `${frame};0`,
  /** `ACK;17;` */
  closingSemicolon: (frame: string) => `${frame};`,
  /** `ACK; 17` */
  spaces: (frame: string) => frame.replaceAll(';', '; '),
  /** `pong` */
  lowerCase: (frame: string) => frame.toLowerCase(),
};

export type Spelling = keyof typeof SPELLINGS;

export const ALL_SPELLINGS = Object.keys(SPELLINGS) as Spelling[];

export const spell = (frame: string, spellings: Spelling[]): string =>
  ALL_SPELLINGS.reduce(
    (text, name) => (spellings.includes(name) ? SPELLINGS[name](text) : text),
    frame,
  );
