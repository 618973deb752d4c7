import fc from 'fast-check';
import type { AnswerMode } from '../../../src/types/scene';
import type { InputChanges } from '../../../src/types/simulation';
import type { SimulationResult } from '../../../src/types/simulationResult';
import { createIndexMedium } from '../../../src/utils/materials/media';
import { mapValues } from '../../../src/utils/math/collections';
import { measureSegment } from '../../../src/utils/math/vectors';
import { summarizeSimulation } from '../../../src/utils/records/setupSummary';
import { listDefinitions } from '../../../src/utils/simulations/registry/simulations';
import { generateInputs } from '../../support/simulationArbitraries';
import { PHONE_VIEWPORT, traceExperiment } from '../../support/simulationResults';

const HIDING_MODES = ['rays', 'question'] as const;
const PROPERTY_OPTIONS = { numRuns: 25 };

/** Returns the scenes of the canvas and of a figure or thumbnail, with their insets. */
function buildScenes(result: SimulationResult) {
  const scenes = [true, false].map(hasHandle => result.buildScene(PHONE_VIEWPORT, hasHandle));
  return scenes.flatMap(scene => [scene, ...scene.insets.map(inset => inset.scene)]);
}

/** Returns the text that does not depend on the drawing. */
function listStatements(result: SimulationResult): string[] {
  const answers = result.readouts.filter(readout => !readout.isGiven);
  return [
    result.describeScene(),
    ...answers.map(({ label, value, tone }) => `${label}: ${value} (${tone})`),
    ...result.notes.map(note => note.message),
  ];
}

function listLabelTexts(result: SimulationResult): string[] {
  return buildScenes(result).flatMap(scene => scene.labels.map(label => label.text));
}

function listRayHeadings(result: SimulationResult): Set<string> {
  const rays = buildScenes(result).flatMap(scene => scene.rays);
  return new Set(rays.map(ray => (measureSegment(ray).headingDeg + 360).toFixed(4)));
}

describe.each(listDefinitions())('$name', definition => {
  function traceInMode(answerMode: AnswerMode, { values, media }: InputChanges = {}) {
    const tools = Object.fromEntries(definition.tools.map(tool => [tool.key, true]));
    const changes = { values: { ...tools, ...values, answerMode }, media };
    return definition.traceInputs(definition.createSimulation(changes).inputs, 1);
  }

  /** Traces `inputs` with two sets of indices, in the same order and under the same names. */
  function tracePair(answerMode: AnswerMode, inputs: InputChanges) {
    const [first, second] = [1, 0.4].map(factor => {
      const media = mapValues(definition.createSimulation(inputs).inputs.media, medium => ({
        ...createIndexMedium(1 + (medium.refractiveIndex - 1) * factor),
        name: 'Sample',
        cauchyB: 0.004,
      }));
      return traceInMode(answerMode, { values: inputs.values, media });
    });
    return { first: first!, second: second! };
  }

  describe.each(HIDING_MODES)('in the mode "%s"', answerMode => {
    test('no readout, label, note, description or summary contains an answer', () => {
      const { readouts } = traceInMode('all');
      const hidden = traceInMode(answerMode);
      const summary = summarizeSimulation({ id: definition.id, ...hidden }, new Map(), 1);
      const indices = Object.values(hidden.tracedMedia).map(medium => medium.refractiveIndex);
      const givenNumbers = [...Object.values(hidden.inputs.values), ...indices];
      const answers = readouts
        .filter(({ isGiven, value }) => !isGiven && !givenNumbers.includes(parseFloat(value)))
        .map(readout => readout.value);
      const texts = [...listStatements(hidden), ...listLabelTexts(hidden), summary];

      expect(answers.filter(answer => texts.some(text => text.includes(answer)))).toEqual([]);
    });

    test('the readouts, notes and description do not depend on the indices', () => {
      fc.assert(
        fc.property(generateInputs(definition), inputs => {
          const { first, second } = tracePair(answerMode, inputs);

          expect(listStatements(first)).toEqual(listStatements(second));
        }),
        PROPERTY_OPTIONS,
      );
    });

    test('no banner is drawn', () => {
      fc.assert(
        fc.property(generateInputs(definition), inputs => {
          const labels = buildScenes(traceInMode(answerMode, inputs)).flatMap(
            scene => scene.labels,
          );

          expect(labels.filter(label => label.variant === 'banner')).toEqual([]);
        }),
        PROPERTY_OPTIONS,
      );
    });

    test('there is no chart, table or slider mark', () => {
      const { charts, tables, readouts } = traceInMode(answerMode);

      expect([...charts, ...tables, ...readouts.filter(readout => readout.target)]).toEqual([]);
    });
  });

  test('Rays only draws the rays of Show all', () => {
    expect(traceInMode('rays').buildScene(PHONE_VIEWPORT, true).rays).toEqual(
      traceInMode('all').buildScene(PHONE_VIEWPORT, true).rays,
    );
  });

  test('in Question only, the rays and labels do not depend on the indices', () => {
    fc.assert(
      fc.property(generateInputs(definition), inputs => {
        const { first, second } = tracePair('question', inputs);

        expect(listRayHeadings(first)).toEqual(listRayHeadings(second));
        expect(listLabelTexts(first)).toEqual(listLabelTexts(second));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('Question only draws no virtual ray and no spectrum', () => {
    const elements = buildScenes(traceInMode('question')).flatMap(scene => [
      ...scene.guides.filter(guide => guide.isVirtualRay),
      ...scene.bands,
    ]);

    expect(elements).toEqual([]);
  });
});

test('a note says why a chart that is switched on is hidden', () => {
  const { notes } = traceExperiment('prism', { showDeviationChart: true, answerMode: 'rays' });

  expect(notes.map(note => note.message)).toEqual([expect.stringContaining('Show all')]);
});
