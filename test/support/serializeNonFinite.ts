/** Like `JSON.stringify`, but keeps NaN and Infinity as text. Every finite number becomes 0. */
export function serializeNonFinite(value: unknown): string {
  return JSON.stringify(value, (_key, item) => {
    if (typeof item !== 'number') {
      return item;
    }
    return Number.isFinite(item) ? 0 : String(item);
  });
}
