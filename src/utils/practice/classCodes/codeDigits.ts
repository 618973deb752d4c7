// A code is a number in base 23, followed by a check digit.

/** No two characters look alike, and without vowels a code spells no word. Its length is prime. */
const ALPHABET = '23456789CDFHJKMNPRTVWXY';
export const CODE_BASE = ALPHABET.length;
export const CODE_LENGTH = 6;
const GROUP_LENGTH = CODE_LENGTH / 2;

/** Letters outside `ALPHABET` for which handwriting on a board can be mistaken. */
const MISREAD_CHARACTERS: Record<string, string> = { Z: '2', S: '5', G: '6', B: '8', U: 'V' };
const SEPARATOR = '[\\s\\u200B.\\-‐-―−]';
const GROUP = `[${ALPHABET}]{${GROUP_LENGTH}}`;

/** Matches a code between words. */
export const CODE_PATTERN = new RegExp(`\\b${GROUP}${SEPARATOR}?${GROUP}\\b`, 'gi');

type ParsedCode = { kind: 'valid'; value: number } | { kind: 'invalid'; message: string };

/** Distinct weights modulo a prime detect any one wrong digit and any swap of two digits. */
function computeCheckDigit(digits: readonly number[]): number {
  return digits.reduce((sum, digit, index) => sum + digit * (index + 1), 0) % CODE_BASE;
}

/** `value` is an integer in [0, `CODE_BASE` ** (`CODE_LENGTH` - 1)). */
export function formatCode(value: number): string {
  const digitText = value.toString(CODE_BASE).padStart(CODE_LENGTH - 1, '0');
  const digits = Array.from(digitText, digit => parseInt(digit, CODE_BASE));
  const code = [...digits, computeCheckDigit(digits)].map(digit => ALPHABET[digit]).join('');
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

export function removeSeparators(text: string): string {
  return text.replace(new RegExp(SEPARATOR, 'g'), '');
}

export function parseCode(text: string): ParsedCode {
  const characters = Array.from(removeSeparators(text.normalize('NFKC')).toUpperCase());
  if (characters.length !== CODE_LENGTH) {
    return { kind: 'invalid', message: `A class code has ${CODE_LENGTH} letters and digits` };
  }
  const digits = characters.map(character =>
    ALPHABET.indexOf(MISREAD_CHARACTERS[character] ?? character),
  );
  if (digits.includes(-1)) {
    return {
      kind: 'invalid',
      message: `No class code contains “${characters[digits.indexOf(-1)]}”. Check that character`,
    };
  }
  const checkDigit = digits.pop();
  return checkDigit === computeCheckDigit(digits)
    ? { kind: 'valid', value: digits.reduce((value, digit) => value * CODE_BASE + digit) }
    : { kind: 'invalid', message: 'That code has a mistake in it. Check each character' };
}
