/** Control characters, line breaks, and the marks that hide text or turn it round. */
const UNSEEN = /[\u0000-\u001f\u007f-\u009f\u061c\u200b-\u200f\u2028-\u202e\u2060-\u2069\ufeff]/g;

/** Spells out what would not show, as `<00>`, so that a device's text stays one line of text. */
export const printable = (text: string): string =>
  text.replace(UNSEEN, (char) => {
    const code = char.charCodeAt(0).toString(16).toUpperCase();
    return `<${code.padStart(2, '0')}>`;
  });
