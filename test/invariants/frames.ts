/** The fields of a line from the bar, in capitals, whichever of its spellings it uses. */
export const fieldsOf = (line: string): string[] =>
  line.toUpperCase().replace(/[# ]/g, '').split(';');

export const OFF = 'SET;PWR;ALL;0';
export const ON = 'SET;PWR;ALL;1';

/** `SET;H0;3;420` has the target `H0;3`. A movement has neither target nor value. */
export function settingIn(command: string) {
  const [, target, value] = /^SET;(\w+;\w+);(\w+)$/.exec(command) ?? [];
  return { target, value };
}

/** Null for a PING, and for anything that is not one whole command. */
export function commandIn(frame: string) {
  const [, digits, command] = /^#(\d+) (CMD;(?:UN)?FOLD|SET;\w+;\w+;\w+)$/.exec(frame) ?? [];
  return command ? { sequence: Number(digits), command, ...settingIn(command) } : null;
}
