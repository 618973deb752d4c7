export type HeadingKind = 'incidence' | 'refraction' | 'ignored' | 'unknown';

const IGNORED =
  /\b(sin|cos)|\b(ratio|index|trial|run|attempt|no|number|uncertainty|error)\b|^(n|#)$|^[δ±]/;
const INCIDENCE = /incid|einfall|(θ|theta|angle)[ _]?[1i]\b|(^|[^a-z])(i|α|alpha)($|[^a-z])/;
const REFRACTION =
  /r[eé]frac(?!tive)|brechung|(θ|theta|angle)[ _]?[2rt]\b|(^|[^a-z])(r|β|beta)($|[^a-z])/;

/** Converts subscripts to plain characters: "θ₁" becomes "θ1". */
function normalizeHeading(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

export function classifyHeading(text: string): HeadingKind {
  const heading = normalizeHeading(text);
  if (IGNORED.test(heading)) {
    return 'ignored';
  }
  const isIncidence = INCIDENCE.test(heading);
  if (isIncidence === REFRACTION.test(heading)) {
    return 'unknown';
  }
  return isIncidence ? 'incidence' : 'refraction';
}

/** Returns the angle that a line of headings names first, or null unless it names both. */
export function findFirstNamedAngle(lineText: string): 'incidence' | 'refraction' | null {
  const incidenceIndex = normalizeHeading(lineText).search(INCIDENCE);
  const refractionIndex = normalizeHeading(lineText).search(REFRACTION);
  if (incidenceIndex < 0 || refractionIndex < 0) {
    return null;
  }
  return incidenceIndex < refractionIndex ? 'incidence' : 'refraction';
}

export function isRadianHeading(text: string): boolean {
  return /(^|[^a-z])rad(ian)?s?\b/i.test(text);
}
