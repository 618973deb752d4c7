/** The zeros of the Arabic-Indic, Persian, Devanagari, Bengali and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\u09E6-\u09EF\uFF10-\uFF19]/g;
const SUPERSCRIPTS = /[⁺⁻]?[⁰¹²³⁴-⁹]+/g;
/** "½" or "1½". */
const MIXED_NUMBERS = /(\d*) ?([¼-¾⅐-⅞])/g;

const REPLACEMENTS: readonly [RegExp, string][] = [
  // The zero-width space and the text direction marks that pasted text can contain.
  [/[\u200B\u200E\u200F\u061C]/g, ''],
  // Arabic thousands separator and all white space.
  [/[\u066C\s]+/g, ' '],
  // Arabic decimal separator and full-width full stop.
  [/[\u066B\uFF0E]/g, '.'],
  // Arabic and full-width comma.
  [/[\u060C\uFF0C]/g, ','],
  // Minus sign, hyphens, dashes and full-width hyphen.
  [/[\u2212\u2010-\u2014\uFF0D]/g, '-'],
  [/\uFF0B/g, '+'],
  [/[÷⁄∕／]/g, '/'],
  [/sqrt/gi, '√'],
  [/pi\b/gi, 'π'],
  [/\*\*/g, '^'],
  // A raised dot is a decimal point in older British books, except before a power of ten.
  [/(\d)·(?=\d)(?!10\^)/g, '$1.'],
  [/[×✕∗·⋅]|x(?![a-z])/gi, '*'],
  [/[º˚]/g, '°'],
  [/[′’‘]/g, "'"],
  [/[″”“]|''/g, '"'],
];

function convertDigit(digit: string): string {
  const offsets = ZERO_CODE_POINTS.map(zero => digit.charCodeAt(0) - zero);
  return String(offsets.find(offset => offset >= 0 && offset <= 9));
}

/** Replaces each variant of a digit, separator, operator or angle sign with one character. */
export function normalizeCharacters(text: string): string {
  const convertedText = text
    .replace(NON_ASCII_DIGITS, convertDigit)
    .replace(SUPERSCRIPTS, exponent => `^${exponent.normalize('NFKC')}`)
    .replace(
      MIXED_NUMBERS,
      (_, integer: string, fraction: string) => `(${integer}+${fraction.normalize('NFKC')})`,
    );
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    convertedText,
  ).trim();
}
