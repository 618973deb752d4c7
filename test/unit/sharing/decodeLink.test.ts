import fc from 'fast-check';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { createLink } from '../../../src/utils/sharing/createLinks';
import { decodeLink } from '../../../src/utils/sharing/decodeLink';
import { LINK_DICTIONARY } from '../../../src/utils/sharing/linkDictionary';
import { formatLink } from '../../../src/utils/sharing/linkText';
import { depthSimulation } from '../../../src/utils/simulations/depth/depthSimulation';
import {
  createCalculation,
  createCustomMaterial,
  createSequence,
  createSetup,
} from '../../support/recordFactories';

const RECORDS = { customMaterials: [createCustomMaterial()], setups: [createSetup()] };
const LINK = createLink(RECORDS) ?? '';
const OUT_OF_RANGE_SETUP = {
  ...createSetup({}, depthSimulation.createSimulation()),
  values: { viewingDeg: 80 },
};

/** Builds a link with Node's zlib, without the app's limits. */
function createRawLink(content: unknown): string {
  return formatLink(deflateRawSync(JSON.stringify(content)).toString('base64url'));
}

test('an independent implementation of DEFLATE reads the data', () => {
  const data = Buffer.from(LINK.split('/')[4] ?? '', 'base64url');

  const json = inflateRawSync(data, { dictionary: Buffer.from(LINK_DICTIONARY) });

  expect(JSON.parse(json.toString())).toEqual(RECORDS);
});

test.each([
  ['alone', LINK],
  ['between words', `Homework: ${LINK} and answer question 2.`],
  ['in brackets', `(${LINK}).`],
  ['wrapped over lines', LINK.replace(/.{30}/g, '$&\r\n')],
  ['with zero-width spaces', LINK.replace(/.{30}/g, '$&\u200B')],
  ['with a capital first letter', LINK.replace('s', 'S')],
])('decodes a link %s', (_description, text) => {
  expect(decodeLink(text)).toEqual({ kind: 'valid', records: RECORDS, part: null });
});

test.each(['🌈'.repeat(40), 'زجاج', '"\\<b>*x*'])('keeps the name %s', name => {
  const records = { setups: [createSetup({ name })] };

  expect(decodeLink(createLink(records) ?? '')).toMatchObject({ records });
});

test('every truncation is incomplete', () => {
  const results = Array.from(LINK, (_, length) => decodeLink(LINK.slice(0, length)));

  expect(results).toEqual(results.map(() => ({ kind: 'invalid', problem: 'incomplete' })));
});

test('a change of any one character of the data is detected', () => {
  const indices = fc.integer({ min: 'snellscope://share/2/'.length, max: LINK.length - 10 });

  fc.assert(
    fc.property(indices, fc.constantFrom(...'Aa0-_*é'), (index, character) => {
      fc.pre(LINK[index] !== character);
      const text = LINK.slice(0, index) + character + LINK.slice(index + 1);

      expect(decodeLink(text)).toEqual({ kind: 'invalid', problem: 'altered' });
    }),
  );
});

test.each([
  ['a later version', LINK.replace('/2/', '/3/'), 'newerVersion'],
  ['a later version of another shape', 'snellscope://share/7/?x', 'newerVersion'],
  ['50,001 characters of data', formatLink('A'.repeat(50_001)), 'tooLarge'],
  ['a megabyte of text', `${LINK} ${'x'.repeat(1e6)}`, 'tooLarge'],
  ['data that expands to 30 MB', createRawLink('x'.repeat(3e7)), 'tooLarge'],
])('rejects %s', (_description, text, problem) => {
  expect(decodeLink(text)).toEqual({ kind: 'invalid', problem });
});

test.each([
  ['no records', {}],
  ['an unknown collection', { ...RECORDS, scripts: [{}] }],
  ['settings', { settings: { theme: 'dark' } }],
  ['a duplicate ID', { setups: [createSetup(), createSetup()] }],
  ['a name of 41 characters', { setups: [createSetup({ name: 'x'.repeat(41) })] }],
  ['an invisible name', { setups: [createSetup({ name: '\u200B' })] }],
  ['an angle of 120°', { setups: [{ ...createSetup(), incidenceDeg: 120 }] }],
  ['a viewing angle beyond its slider', { setups: [OUT_OF_RANGE_SETUP] }],
  [
    'a step with a viewing angle beyond its slider',
    { sequences: [createSequence([OUT_OF_RANGE_SETUP])] },
  ],
  ['an unknown answer mode', { setups: [{ ...createSetup(), values: { answerMode: 'none' } }] }],
  ['a medium of index 6', { setups: [{ ...createSetup(), n2: 6 }] }],
  ['a material of index 6', { customMaterials: [createCustomMaterial({ nD: 6 })] }],
  ['a negative B', { customMaterials: [createCustomMaterial({ cauchyB: -1 })] }],
  [
    'a long description',
    { customMaterials: [createCustomMaterial({ description: 'x'.repeat(501) })] },
  ],
  ['a calculation without a known value', { calculations: [createCalculation({ n2: null })] }],
  ['a calculation with an angle of 500°', { calculations: [createCalculation({ theta1: 500 })] }],
])('rejects content with %s', (_description, content) => {
  expect(decodeLink(createRawLink(content))).toEqual({
    kind: 'invalid',
    problem: 'invalidContent',
  });
});

test('rejects random data that has a correct checksum', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 1, maxLength: 400 }), bytes => {
      expect(decodeLink(formatLink(Buffer.from(bytes).toString('base64url'))).kind).toBe('invalid');
    }),
  );
});
