const BASE_CHARACTERS = '0123456789−';
const GLYPHS = { subscript: '₀₁₂₃₄₅₆₇₈₉₋', superscript: '⁰¹²³⁴⁵⁶⁷⁸⁹⁻' };

export type ScriptPosition = keyof typeof GLYPHS;

/** Converts an integer to the font's own script glyphs. Returns null for any other `text`. */
export function convertToScriptGlyphs(text: string, position: ScriptPosition): string | null {
  if (!/^−?\d+$/.test(text)) {
    return null;
  }
  return Array.from(text, character => GLYPHS[position][BASE_CHARACTERS.indexOf(character)]).join(
    '',
  );
}

/** Converts the notation of a symbol, such as `θ_1`. Returns null when plain text cannot show it. */
export function convertToPlainSymbol(symbol: string): string | null {
  const text = symbol.replace(
    /_(\d+)/,
    (_, digits) => convertToScriptGlyphs(digits, 'subscript') ?? '',
  );
  return /[_^\\]/.test(text) ? null : text;
}
