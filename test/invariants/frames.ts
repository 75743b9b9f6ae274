/** The fields of a line from the bar, in capitals, whichever of its spellings it uses. */
export const fieldsOf = (line: string): string[] =>
  line.toUpperCase().replace(/[# ]/g, '').split(';');
