export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Hebrew, Arabic and the scripts between them, their presentation forms, and direction controls. */
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\u200F\u202B\u202E\u2067\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/**
 * Prepares users' `text` for joining into a line. Right-to-left text is wrapped in a Unicode isolate
 * (FSI, PDI), because it would otherwise reorder the names, numbers and arrows beside it.
 */
export function isolateText(text: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(text) ? `\u2068${text}\u2069` : text;
}

/** Joins `items` as English prose: "red, orange and yellow". */
export function joinWithAnd(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Returns "1 reading" or "5 readings". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins each unit in `text` to its number with a no-break space. */
export function preventUnitBreaks(text: string): string {
  return text.replace(/ (?=×10|[ckn]?m\b|ns\b|D\b)/g, '\u00A0');
}
