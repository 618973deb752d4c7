import type { ClassCodeContent, DecodedClassCode } from '../../../types/classCode';
import { GENERATOR_VERSION, ROUND_SEED_COUNT } from '../generateProblems';
import { SEEDED_TOPIC_IDS } from '../practiceTopics';
import {
  CODE_BASE,
  CODE_LENGTH,
  CODE_PATTERN,
  formatCode,
  parseCode,
  removeSeparators,
} from './codeDigits';
import { MYSTERY_SEED_COUNT } from './mysterySeed';

// docs/practice.md describes the format.

/** The version digit and the check digit leave four digits for the payload. */
const PAYLOAD_COUNT = CODE_BASE ** (CODE_LENGTH - 2);
// Their product is 1 modulo PAYLOAD_COUNT. Similar payloads thus get dissimilar codes.
const SCRAMBLE_FACTOR = 172_951;
const UNSCRAMBLE_FACTOR = 137_292;

export function encodeClassCode(content: ClassCodeContent, version = GENERATOR_VERSION): string {
  const offset =
    content.kind === 'mystery'
      ? 0
      : MYSTERY_SEED_COUNT + SEEDED_TOPIC_IDS.indexOf(content.topicId) * ROUND_SEED_COUNT;
  const payload = offset + content.seed;
  return formatCode(version * PAYLOAD_COUNT + ((payload * SCRAMBLE_FACTOR) % PAYLOAD_COUNT));
}

function decodePayload(payload: number): DecodedClassCode {
  if (payload < MYSTERY_SEED_COUNT) {
    return { kind: 'valid', content: { kind: 'mystery', seed: payload } };
  }
  const roundIndex = payload - MYSTERY_SEED_COUNT;
  const topicId = SEEDED_TOPIC_IDS[Math.floor(roundIndex / ROUND_SEED_COUNT)];
  return topicId === undefined
    ? { kind: 'invalid', message: 'No round has that code. Check each character' }
    : {
        kind: 'valid',
        content: { kind: 'practice', topicId, seed: roundIndex % ROUND_SEED_COUNT },
      };
}

export function decodeClassCode(text: string): DecodedClassCode {
  const parsed = parseCode(text);
  if (parsed.kind === 'invalid') {
    return parsed;
  }
  const version = Math.floor(parsed.value / PAYLOAD_COUNT);
  if (version !== GENERATOR_VERSION) {
    const message =
      version > GENERATOR_VERSION
        ? 'That code is from a newer Snellscope, which sets different problems. Update the app'
        : 'That code is from an older Snellscope, which set different problems. Ask for a code from the latest version';
    return { kind: 'invalid', message };
  }
  return decodePayload((parsed.value * UNSCRAMBLE_FACTOR) % PAYLOAD_COUNT);
}

/** Returns `text` if it has a code's length, or else the likeliest code among its words, or null. */
export function findClassCode(text: string): string | null {
  if (removeSeparators(text).length === CODE_LENGTH) {
    return text;
  }
  const candidates: string[] = text.match(CODE_PATTERN) ?? [];
  return candidates.find(code => decodeClassCode(code).kind === 'valid') ?? candidates[0] ?? null;
}
