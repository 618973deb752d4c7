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
