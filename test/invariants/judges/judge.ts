import type { BarConfig } from '@/domain/schemas';

/** What a judge can be told of. Each judge lives for one launch of the app. */
export interface Judge {
  /** The app is at rest, and about to be woken. */
  inspect?(restingSince: number): void;
  stateChanged?(): void;

  radioUp?(): void;
  radioDown?(): void;
  wrote?(frame: string): void;
  /** Just before the app gets the line. */
  heard?(fields: string[], line: string): void;

  barCarriedOut?(command: string): void;
  barReboots?(ms: number): void;

  // The operator. A name in the present tense comes before the app learns of it.
  pressesOn?(anyway: boolean): void;
  pressesOff?(): void;
  pressedOff?(): void;
  pressesWings?(direction: string): void;
  edited?(before: BarConfig): void;
  dismisses?(): void;
  silences?(): void;
  disconnects?(): void;
  leavesScreen?(): void;
}
