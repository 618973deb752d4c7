import fc from 'fast-check';
import { getCalculationInputs } from '../../../src/utils/formulas/calculations';
import { summarizeProblem } from '../../../src/utils/formulas/summarizeProblem';
import { restoreSimulation } from '../../../src/utils/records/setupState';
import { summarizeSimulation } from '../../../src/utils/records/setupSummary';
import { createViewport } from '../../../src/utils/scene/viewport';
import { createLink } from '../../../src/utils/sharing/createLinks';
import { decodeLink } from '../../../src/utils/sharing/decodeLink';
import { decodePastedText } from '../../../src/utils/sharing/decodePastedText';
import { traceSimulation } from '../../../src/utils/simulations/registry/simulations';
import storageVersion2 from '../../fixtures/storageVersion2.json';
import { serializeNonFinite } from '../../support/serializeNonFinite';

const VIEWPORT = createViewport({ width: 366, height: 320 }, 'standard');

const contents = fc.constantFrom(
  ...Object.entries(storageVersion2).flatMap(([name, { data }]) =>
    Array.isArray(data) ? data.map(record => ({ [name]: [record] })) : [],
  ),
);

const replacements = fc.oneof(
  fc.constantFrom(undefined, null, 0, -1, 1, 5, 90, 1e-300, 1e300, '', '__proto__', 'constructor'),
  fc.double({ min: -400, max: 400 }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Replaces one value at any depth of `content`, which `valueIndex` selects. */
function replaceValue(content: object, valueIndex: number, replacement: unknown): object {
  const valueCount = JSON.stringify(content).split(/[,[{]/).length - 1;
  let index = -1;
  return JSON.parse(
    JSON.stringify(content, (_key, value) =>
      index++ === valueIndex % valueCount ? replacement : value,
    ),
  );
}

test('a record with any one value replaced is rejected, or can be drawn and summarized', () => {
  fc.assert(
    fc.property(contents, fc.nat(), replacements, (content, valueIndex, replacement) => {
      const result = decodeLink(createLink(replaceValue(content, valueIndex, replacement)) ?? '');
      const { setups = [], calculations = [] } = result.kind === 'valid' ? result.records : {};
      const simulations = setups.map(setup => restoreSimulation(setup, new Map()));

      const scenes = simulations.map(item => traceSimulation(item).buildScene(VIEWPORT, true));
      const summaries = [
        ...simulations.map(item => summarizeSimulation(item, new Map(), 1)),
        ...calculations.map(item => summarizeProblem(getCalculationInputs(item)).spokenSummary),
      ];

      expect(serializeNonFinite([scenes, summaries])).not.toMatch(/NaN|Infinity/);
    }),
    { numRuns: 500 },
  );
});

test('any text after the start of a link gets a message', () => {
  const prefixes = fc.constantFrom('snellscope://', 'snellscope://share/', 'snellscope://share/2/');

  fc.assert(
    fc.property(prefixes, fc.string({ unit: 'binary' }), (prefix, text) => {
      expect(decodePastedText(prefix + text)).toMatchObject({
        message: expect.stringMatching(/link/),
      });
    }),
  );
});
