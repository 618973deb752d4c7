/** Arabic-Indic, extended Arabic-Indic and full-width digits. Each zero is a multiple of 16. */
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;
/** Comma, Arabic decimal separator, Arabic comma, and the full-width comma and full stop. */
const DECIMAL_MARKS = /[,\u066B\u060C\uFF0C\uFF0E]/g;
/** Minus sign, en dash and full-width hyphen. */
const MINUS_SIGNS = /[\u2212\u2013\uFF0D]/g;
const FULL_WIDTH_PLUS = /\uFF0B/g;
/** The zero-width space and the text direction marks that pasted text can contain. */
const INVISIBLE_MARKS = /[\u200B\u200E\u200F\u061C]/g;
/** The degree sign, and the two similar characters that keyboards offer. */
const DEGREE_SUFFIX = /\s*[°º˚]$/;
const PLAIN_DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;

/** Parses a typed decimal number. Returns null when `text` is not exactly one finite number. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text
    .replace(INVISIBLE_MARKS, '')
    .trim()
    .replace(DEGREE_SUFFIX, '')
    .replace(NON_ASCII_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(DECIMAL_MARKS, '.')
    .replace(MINUS_SIGNS, '-')
    .replace(FULL_WIDTH_PLUS, '+');
  if (!PLAIN_DECIMAL.test(normalizedText)) {
    return null;
  }
  // Adding 0 converts -0 to 0.
  const value = Number(normalizedText) + 0;
  return Number.isFinite(value) ? value : null;
}
