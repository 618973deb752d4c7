export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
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
  return text.replace(/ (?=×10|[ckn]?m\b|ns\b)/g, '\u00A0');
}
