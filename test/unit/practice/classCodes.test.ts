import { createHash } from 'node:crypto';
import { BUILT_IN_MATERIALS } from '../../../src/api/builtInMaterials';
import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import type { ClassCodeContent } from '../../../src/types/classCode';
import { createIndexMedium, createMaterialMedium } from '../../../src/utils/materials/media';
import {
  decodeClassCode,
  encodeClassCode,
  findClassCode,
} from '../../../src/utils/practice/classCodes/classCode';
import {
  createMysterySeed,
  getMysteryMedium,
} from '../../../src/utils/practice/classCodes/mysterySeed';
import { GENERATOR_VERSION, ROUND_SEED_COUNT } from '../../../src/utils/practice/generateProblems';
import { SEEDED_TOPIC_IDS } from '../../../src/utils/practice/practiceTopics';
import { generateRounds } from './practiceSupport';

/** Never edit the entry of a released version. Increment GENERATOR_VERSION and add one. */
const FINGERPRINTS_BY_VERSION: Record<number, string> = { 1: '25e1211e0f753090' };

const CONTENT: ClassCodeContent = { kind: 'practice', topicId: 'snell', seed: 1234 };
const CODE = encodeClassCode(CONTENT);
const CHARACTERS = [...CODE.replace('-', '')];
const ROUND_CONTENTS = SEEDED_TOPIC_IDS.flatMap(topicId =>
  [0, 77, ROUND_SEED_COUNT - 1].map((seed): ClassCodeContent => ({
    kind: 'practice',
    topicId,
    seed,
  })),
);

test('the codes and their problems change only with GENERATOR_VERSION', () => {
  const problems = SEEDED_TOPIC_IDS.flatMap(topicId => generateRounds(topicId, 20).flat()).map(
    problem => [
      problem.question,
      problem.answerText,
      problem.kind === 'concept' && problem.options.map(({ text }) => text),
    ],
  );
  const mysteries = BUILT_IN_MATERIALS.map(material => {
    const seed = createMysterySeed(createMaterialMedium(material), BUILT_IN_MATERIALS, 0.5);
    return [material.id, material.nD, encodeClassCode({ kind: 'mystery', seed })];
  });
  const codes = ROUND_CONTENTS.map(content => encodeClassCode(content));
  const hash = createHash('sha256').update(JSON.stringify([problems, mysteries, codes]));

  expect(hash.digest('hex').slice(0, 16)).toBe(FINGERPRINTS_BY_VERSION[GENERATOR_VERSION]);
});

test('a code of any topic decodes to its content', () => {
  expect(ROUND_CONTENTS.map(content => decodeClassCode(encodeClassCode(content)))).toEqual(
    ROUND_CONTENTS.map(content => ({ kind: 'valid', content })),
  );
});

test('a code has six characters, none a vowel or a look-alike', () => {
  const codes = ROUND_CONTENTS.map(content => encodeClassCode(content));

  expect(codes.filter(code => !/^\w{3}-\w{3}$/.test(code) || /[01AEIOULQBGSZ]/.test(code))).toEqual(
    [],
  );
});

test.each([CODE.toLowerCase(), ` ${CHARACTERS.join(' ')}\n`, CODE.replace('-', '–')])(
  '%j is read as the code',
  text => {
    expect(decodeClassCode(text)).toEqual({ kind: 'valid', content: CONTENT });
  },
);

test('letters that resemble a code’s digits are read as those digits', () => {
  const misreadCodes = ROUND_CONTENTS.map(content =>
    encodeClassCode(content).replaceAll('5', 'S').replaceAll('2', 'z').replaceAll('8', 'B'),
  );

  expect(misreadCodes.map(decodeClassCode)).toMatchObject(
    ROUND_CONTENTS.map(content => ({ content })),
  );
});

test('any one wrong character is detected', () => {
  const variants = CHARACTERS.flatMap((_, index) =>
    [...'23456789CDFHJKMNPRTVWXY'].map(character =>
      Object.assign([...CHARACTERS], { [index]: character }).join(''),
    ),
  );

  expect(new Set(variants.filter(code => decodeClassCode(code).kind === 'valid'))).toEqual(
    new Set([CHARACTERS.join('')]),
  );
});

test('any swap of two characters is detected', () => {
  const variants = CHARACTERS.flatMap((first, firstIndex) =>
    CHARACTERS.map((second, secondIndex) =>
      Object.assign([...CHARACTERS], { [firstIndex]: second, [secondIndex]: first }).join(''),
    ),
  );

  expect(new Set(variants.filter(code => decodeClassCode(code).kind === 'valid'))).toEqual(
    new Set([CHARACTERS.join('')]),
  );
});

test.each([
  ['', /has 6 letters and digits/],
  ['3K7-4P', /has 6 letters and digits/],
  ['3K7-4PO', /contains “O”/],
  [encodeClassCode(CONTENT, GENERATOR_VERSION + 1), /newer Snellscope.*Update the app/],
  [encodeClassCode(CONTENT, GENERATOR_VERSION - 1), /older Snellscope/],
])('%j is rejected with %s', (text, expectedMessage) => {
  expect(decodeClassCode(text)).toEqual({
    kind: 'invalid',
    message: expect.stringMatching(expectedMessage),
  });
});

test('a code is found in a message that also has six digits', () => {
  expect(findClassCode(`Pages 234-235, then code ${CODE}.\nThanks`)).toBe(CODE);
});

test('no code is found in plain words', () => {
  expect(findClassCode('See you on Monday')).toBeNull();
});

describe('a Mystery seed', () => {
  test('round-trips every built-in material', () => {
    const media = BUILT_IN_MATERIALS.map(createMaterialMedium);
    const seeds = media.map(medium => createMysterySeed(medium, BUILT_IN_MATERIALS, 0.99));

    expect(seeds.map(seed => getMysteryMedium(seed, BUILT_IN_MATERIALS))).toEqual(media);
  });

  test.each([1, 1.457, 5])('round-trips an entered index of %d', refractiveIndex => {
    const seed = createMysterySeed(createIndexMedium(refractiveIndex), BUILT_IN_MATERIALS, 0.99);

    expect(getMysteryMedium(seed, BUILT_IN_MATERIALS).refractiveIndex).toBe(refractiveIndex);
  });

  test('gives one material codes that share only their version character', () => {
    const codes = [0, 0.2, 0.4, 0.6, 0.8].map(randomValue => {
      const seed = createMysterySeed(getBuiltInMedium('water'), BUILT_IN_MATERIALS, randomValue);
      return encodeClassCode({ kind: 'mystery', seed }).replace('-', '');
    });
    const constantIndices = [0, 1, 2, 3, 4, 5].filter(
      index => new Set(codes.map(code => code[index])).size === 1,
    );

    expect(constantIndices).toEqual([0]);
  });
});
