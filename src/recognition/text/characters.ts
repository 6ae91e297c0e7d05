/** Longer than any printed row. It bounds the time that the patterns spend on one line. */
const MAX_LINE_LENGTH = 200;

const CYRILLIC_AND_GREEK_LETTERS = 'АВЕКМНОРСТУХЗΑΒΕΗΝΟΥ';
const LATIN_EQUIVALENTS = 'ABEKMHOPCTYX3ABEHNOY';

const DIGIT_BY_LETTER: Record<string, string> = {
  O: '0',
  D: '0',
  Q: '0',
  I: '1',
  L: '1',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
};
const LETTER_BY_DIGIT: Record<string, string> = { 0: 'O', 1: 'I', 5: 'S', 8: 'B' };

/** A character class for a digit, or a letter that recognition returns in place of one. */
export const DIGIT = `[\\d${Object.keys(DIGIT_BY_LETTER).join('')}]`;

/** Converts to upper-case Latin text with single spaces and ASCII punctuation. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\s\u0000-\u001f\u007f]+/g, ' ')
    .trim()
    .slice(0, MAX_LINE_LENGTH)
    .replace(/[™®]/g, '')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[Α-я]/g, (letter) => LATIN_EQUIVALENTS[CYRILLIC_AND_GREEK_LETTERS.indexOf(letter)] ?? letter)
    .replace(/[‐-―−]/g, '-')
    .replace(/[★☆✱✲✳∗⁎]/g, '*')
    .trim();
}

/** Replaces each letter that resembles a digit: "1O2B" becomes "1028". */
export function restoreDigits(text: string): string {
  return text.replace(/[A-Z]/g, (letter) => DIGIT_BY_LETTER[letter] ?? letter);
}

/** The letters of text, for comparison with a keyword: "SU8 T0TAL:" becomes "SUBTOTAL". */
export function getLetterKey(text: string): string {
  return text.replace(/\d/g, (digit) => LETTER_BY_DIGIT[digit] ?? '').replace(/[^A-Z]/g, '');
}

/** Replaces a zero that stands for the letter O: "0RG BEY0ND 32 0Z" becomes "ORG BEYOND 32 OZ". */
export function restoreLetters(description: string): string {
  return description
    .replace(/(\d)0Z\b/g, '$1OZ')
    .replace(/[A-Z\d.]+/g, (word) =>
      /[A-Z]/.test(word) && !/[1-9.]/.test(word) ? word.replace(/0/g, 'O') : word,
    );
}

export function countMatches(text: string, globalPattern: RegExp): number {
  return text.match(globalPattern)?.length ?? 0;
}

export function isMostlyLowerCase(rawText: string): boolean {
  const lowerCaseCount = countMatches(rawText, /[a-z]/g);
  return lowerCaseCount > 2 && lowerCaseCount > countMatches(rawText, /[A-Z]/g);
}

/** A whole token as digits. Null for a size such as "10LB", other characters, or more letters than digits. */
export function parseDigits(token: string): string | null {
  const digits = restoreDigits(token);
  const isSize = /\d(?:LBS?|OZ|DZ)$|^\d{1,3}GB?$|^\d\d?L$/.test(token);
  return /^\d+$/.test(digits) && !isSize && countMatches(token, /\d/g) * 2 >= token.length ? digits : null;
}
