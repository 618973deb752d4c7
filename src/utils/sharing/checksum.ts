/** The largest prime below 2³². */
const MODULUS = 4_294_967_291;
const BASE = 65_599;

/** Returns eight hexadecimal digits, which change when any one character of `text` does. */
export function computeChecksum(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * BASE + text.charCodeAt(index)) % MODULUS;
  }
  return hash.toString(16).padStart(8, '0');
}
