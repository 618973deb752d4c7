import type { Scene } from '../../../src/types/scene';
import { applyInstruments } from '../../../src/utils/instruments/applyInstruments';
import { findProtractorIndex } from '../../../src/utils/instruments/protractor';
import { createTickPath, listScaleNumbers } from '../../../src/utils/instruments/protractorTicks';
import { computeDistance, createDirection } from '../../../src/utils/math/vectors';
import { traceRay } from '../../../src/utils/optics/traceRay';
import { composeScene } from '../../../src/utils/scene/composeScene';
import { createTraceParts } from '../../../src/utils/scene/rays';
import { DEFAULT_INSTRUMENT_VALUES } from '../../../src/utils/simulations/definition/instrumentTools';
import { createHorizontalSurface } from '../../../src/utils/simulations/definition/modelGeometry';
import { buildTestScene, CANVAS_VIEWPORTS, PHONE_VIEWPORT } from '../../support/boundaryScenes';
import { getSceneElement, layOutScene } from '../../support/sceneElements';

const SETTINGS = { showProtractor: true, answerMode: 'rays' } as const;

/** Light at 45° meets glass of index 1.5 at (140, 100), and leaves it at y = 160. */
function buildSlabScene(): Scene {
  const source = { x: 80, y: 40 };
  const surfaces = [
    createHorizontalSurface('top', 100, 1, 1.5),
    createHorizontalSurface('bottom', 160, 1.5, 1),
  ];
  const trace = traceRay({ origin: source, direction: createDirection(45) }, surfaces);
  return composeScene(createTraceParts('light', source, trace, PHONE_VIEWPORT));
}

/** Reads a magnifier as a pupil does: from a printed number, counting ticks to the pointer. */
function readMagnifier({ insets }: Scene, insetId: string): number {
  const { frame, scene } = getSceneElement(insets, insetId);
  const { labels, shapes } = layOutScene(scene, {
    ...PHONE_VIEWPORT,
    width: frame.width,
    height: frame.height,
  });
  const [tickXs, [pointerX]] = ['ticks', 'pointer'].map(id =>
    [...getSceneElement(shapes, id).path.matchAll(/M(-?[\d.]+)/g)].map(match => Number(match[1])),
  );
  const number = labels.find(label => /^\d+$/.test(label.text))!;
  const numberX = number.frame.x + number.frame.width / 2;
  return Number(number.text) + (pointerX - numberX) / (tickXs[1] - tickXs[0]);
}

test.each([
  [[1, 1.333, 30], 30, 22.03],
  [[1, 1.5, 63.4], 63.4, 36.59],
  [[1.333, 1, 45], 45, 70.49],
  [[1.333, 1, 57], 57, 57],
])('for %j the magnifiers read %d° and %d°', (values, incomingDeg, outgoingDeg) => {
  const scene = buildTestScene(values, SETTINGS);

  expect(['incoming-reading', 'outgoing-reading'].map(id => readMagnifier(scene, id))).toEqual([
    expect.closeTo(incomingDeg, 1),
    expect.closeTo(outgoingDeg, 1),
  ]);
});

test('a question has no magnifier for the outgoing ray', () => {
  const { insets } = buildTestScene([1, 1.5, 40], { ...SETTINGS, answerMode: 'question' });

  expect(insets.map(inset => inset.id)).toEqual(['incoming-reading']);
});

describe.each(CANVAS_VIEWPORTS)('on a canvas of $width×$height', viewport => {
  const {
    protractors: [scale],
    lamps: [lamp],
  } = buildTestScene([1, 1.5, 40], SETTINGS, viewport);

  test('the lamp is outside the scale', () => {
    expect(computeDistance(scale.center, lamp.position)).toBeGreaterThan(scale.outerRadius);
  });

  test('each magnifier shows its title and its numbers', () => {
    const { insets } = buildTestScene([1, 1.5, 48.607], SETTINGS, viewport);

    const labelIds = insets.map(({ scene, frame, labelFontSize = 0 }) =>
      layOutScene(scene, { ...viewport, ...frame, labelFontSize })
        .labels.map(({ id }) => id)
        .join(' '),
    );

    expect(labelIds).toEqual([
      expect.stringMatching(/^(theta1|title) .*tick50/),
      expect.stringMatching(/^(theta2|title) .*tick30/),
    ]);
  });

  test('the scale has a tick for every degree', () => {
    expect(createTickPath(scale).match(/M/g)).toHaveLength(360);
  });
});

test('on a 360 pt phone the numbers count in tens from the normal', () => {
  const [scale] = buildTestScene([1, 1.5, 40], SETTINGS).protractors;

  const values = listScaleNumbers(scale).map(number => number.value);

  expect(values.slice(0, 12)).toEqual([0, 10, 20, 30, 40, 50, 60, 70, 80, 90, 80, 70]);
});

test.each([
  ['all', ['θ₁ 48.607°', 'θ₂ 30.0°']],
  ['rays', ['θ₁ 48.607°', 'θ₂ = ?']],
] as const)(
  'with answers %s, the magnifiers of a small scale are titled %j',
  (answerMode, titles) => {
    const viewport = { ...PHONE_VIEWPORT, width: 294, height: 248 };
    const { insets } = buildTestScene([1, 1.5, 48.607], { ...SETTINGS, answerMode }, viewport);

    const firstLabels = insets.map(
      ({ scene, frame }) => layOutScene(scene, { ...viewport, ...frame }).labels[0],
    );

    expect(firstLabels.map(label => label.text)).toEqual(titles);
  },
);

describe('on a ray with two hits', () => {
  test('a point near the second hit selects it', () => {
    expect(findProtractorIndex(buildSlabScene(), { x: 180, y: 150 }, PHONE_VIEWPORT)).toBe(1);
  });

  test('the second position reads the angle inside the glass', () => {
    const scene = applyInstruments(
      buildSlabScene(),
      { ...DEFAULT_INSTRUMENT_VALUES, ...SETTINGS, protractorIndex: 1 },
      PHONE_VIEWPORT,
    );

    expect(readMagnifier(scene, 'incoming-reading')).toBeCloseTo(28.13, 1);
  });

  test('a question returns the protractor to the first hit', () => {
    const settings = {
      ...DEFAULT_INSTRUMENT_VALUES,
      ...SETTINGS,
      protractorIndex: 1,
      answerMode: 'question',
    } as const;

    const [{ center }] = applyInstruments(buildSlabScene(), settings, PHONE_VIEWPORT).protractors;

    expect(center.y).toBeCloseTo(100);
  });
});
