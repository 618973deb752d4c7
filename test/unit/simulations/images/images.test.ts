import type { Scene } from '../../../../src/types/scene';
import type { InputValues } from '../../../../src/types/simulation';
import { getSceneElement } from '../../../support/sceneElements';
import { getReadouts, PHONE_VIEWPORT, traceExperiment } from '../../../support/simulationResults';

/** The image is 30 cm beyond the lens. */
const PROJECTOR = { focalLengthCm: 10, objectDistanceCm: 15 };

function buildScene(values: InputValues): Scene {
  return traceExperiment('images', values).buildScene(PHONE_VIEWPORT, true);
}

function listPictureStrokes(screenDistanceCm: number, isHalfCovered = false): Scene['shapes'] {
  const { insets } = buildScene({
    ...PROJECTOR,
    showScreen: true,
    screenDistanceCm,
    isHalfCovered,
  });
  return getSceneElement(insets, 'picture').scene.shapes;
}

describe('the readouts', () => {
  test.each([
    ['converging', 30, '15.0 cm ×0.500 +10.0 D Real Inverted Diminished'],
    ['converging', 20, '20.0 cm ×1.00 +10.0 D Real Inverted Same size'],
    ['converging', 16, '26.7 cm ×1.67 +10.0 D Real Inverted Magnified'],
    ['converging', 10, '∞ None +10.0 D Rays leave parallel'],
    ['converging', 7.5, '−30.0 cm ×4.00 +10.0 D Virtual Upright Magnified'],
    ['diverging', 7.5, '−4.29 cm ×0.571 −10.0 D Virtual Upright Diminished'],
  ])('of a %s lens of 10 cm with the object at %d cm', (lensKind, objectDistanceCm, expected) => {
    const readouts = getReadouts('images', { lensKind, objectDistanceCm, focalLengthCm: 10 });

    expect(Object.values(readouts).join(' ')).toBe(expected);
  });

  test('offer the image distance as the screen’s target', () => {
    const { readouts } = traceExperiment('images', { ...PROJECTOR, showScreen: true });

    expect(getSceneElement(readouts, 'image-distance').target).toEqual({
      key: 'screenDistanceCm',
      value: expect.closeTo(30),
    });
  });
});

describe('the screen', () => {
  test.each([
    [15, 29, 'away from the lens'],
    [15, 30, 'is sharp'],
    [15, 31, 'towards the lens'],
    [10.5, 30, 'beyond the screen’s reach'],
    [10, 30, 'never meet'],
    [5, 10, 'never meet'],
  ])(
    'with the object at %d cm and itself at %d cm has the note "%s"',
    (objectDistanceCm, screenDistanceCm, expectedText) => {
      const { notes } = traceExperiment('images', {
        showScreen: true,
        objectDistanceCm,
        screenDistanceCm,
      });

      expect(notes[0]?.message).toContain(expectedText);
    },
  );

  test('stops the rays', () => {
    const { rays, handles } = buildScene({ showScreen: true });
    const endXs = rays.filter(({ id }) => id.endsWith('-exit')).map(ray => ray.end.x);

    expect(endXs).toEqual(
      Array(3).fill(expect.closeTo(getSceneElement(handles, 'screen').center.x)),
    );
  });

  test('shows one opaque stroke at the image', () => {
    expect(listPictureStrokes(30)).toEqual([expect.objectContaining({ strokeOpacity: 1 })]);
  });

  test.each([24, 36])('spreads the picture at %d cm', screenDistanceCm => {
    const [sharpStroke] = listPictureStrokes(30);

    expect(listPictureStrokes(screenDistanceCm)[0]?.strokeWidth).toBeGreaterThan(
      2 * sharpStroke!.strokeWidth!,
    );
  });
});

describe('covering half the lens', () => {
  test('halves the brightness of the picture and keeps its shape', () => {
    expect(listPictureStrokes(30, true)).toEqual([
      { ...listPictureStrokes(30)[0], strokeOpacity: 0.5 },
    ]);
  });

  test('halves the brightness of the image and keeps its shape', () => {
    const { shapes } = buildScene({ ...PROJECTOR, isHalfCovered: true });

    expect(getSceneElement(shapes, 'image')).toEqual({
      ...getSceneElement(buildScene(PROJECTOR).shapes, 'image'),
      strokeOpacity: 0.5,
    });
  });

  test('stops half of the cone', () => {
    const exitCounts = [false, true].map(
      isHalfCovered =>
        buildScene({ showCone: true, isHalfCovered }).rays.filter(({ id }) => id.endsWith('-exit'))
          .length,
    );

    expect(exitCounts).toEqual([8, 4]);
  });
});

describe('the framing', () => {
  test.each([9.999, 10.001])('has the object at %d cm where it is at F', objectDistanceCm => {
    const { x, y } = getSceneElement(buildScene({ objectDistanceCm: 10 }).handles, 'object').center;

    expect(getSceneElement(buildScene({ objectDistanceCm }).handles, 'object').center).toEqual({
      x: expect.closeTo(x, 1),
      y: expect.closeTo(y, 1),
    });
  });

  test.each([
    [7.5, 'Image'],
    [9, '← Image'],
    [11, 'Image →'],
    [14, 'Image'],
    [80, 'Image'],
  ])('for an object at %d cm has the label "%s"', (objectDistanceCm, expectedText) => {
    expect(getSceneElement(buildScene({ objectDistanceCm }).labels, 'image').text).toBe(
      expectedText,
    );
  });

  test.each([
    ['object', 50],
    ['object', 140],
    ['screen', 220],
    ['screen', 320],
  ])('keeps the dragged %s under a finger at x = %d', (handleId, x) => {
    const changes = traceExperiment('images', { showScreen: true }).dragHandle(
      handleId,
      { x, y: 0 },
      PHONE_VIEWPORT,
    );
    const { handles } = buildScene({ ...changes?.values, showScreen: true });

    expect(Math.abs(getSceneElement(handles, handleId).center.x - x)).toBeLessThan(1.5);
  });
});

test('the ruler reads the image distance', () => {
  const { labels, guides } = buildScene({ ...PROJECTOR, showRuler: true });
  const [anchor] = labels.filter(({ text }) => text === '30').at(-1)!.anchors;

  expect(getSceneElement(guides, 'image-reading').start.x).toBeCloseTo(anchor!.x);
});

test('a diverging lens opens in the Calculator with a negative focal length', () => {
  const actions = traceExperiment('images', { ...PROJECTOR, lensKind: 'diverging' }).listActions();

  expect(actions).toMatchObject([
    { calculatorInputs: { values: { focalLength: -10, objectDistance: 15 } } },
  ]);
});
