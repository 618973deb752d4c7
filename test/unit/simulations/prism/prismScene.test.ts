import fc from 'fast-check';
import type { Viewport } from '../../../../src/types/geometry';
import type { Scene } from '../../../../src/types/scene';
import { computePrismLayout } from '../../../../src/utils/simulations/prism/prismLayout';
import {
  containsRectangle,
  createSquare,
  crossesRectangle,
  overlapsRectangle,
} from '../../../../src/utils/math/rectangles';
import { measureSegment } from '../../../../src/utils/math/vectors';
import { createViewport } from '../../../../src/utils/scene/viewport';
import { serializeNonFinite } from '../../../support/serializeNonFinite';
import { getSceneElement, layOutScene } from '../../../support/sceneElements';
import {
  anyPrismInputs,
  createIndexPrism,
  traceInputs,
  tracePrismSimulation,
  type PrismParameters,
} from './prismSupport';

const PHONE = createViewport({ width: 366, height: 300 }, 'standard');
const VIEWPORTS: [string, Viewport][] = [
  ['a phone', PHONE],
  ['a small phone', createViewport({ width: 296, height: 205 }, 'standard')],
  ['a phone in landscape', createViewport({ width: 320, height: 287 }, 'standard')],
  ['a tablet', createViewport({ width: 448, height: 1010 }, 'standard')],
  ['a small presentation', createViewport({ width: 320, height: 440 }, 'presentation')],
  ['a presentation in landscape', createViewport({ width: 750, height: 272 }, 'presentation')],
];
const DEFAULT_INPUTS = createIndexPrism(1.52, 60, 50);

// Label layout makes a scene far slower to build than a trace.
fc.configureGlobal({ ...fc.readConfigureGlobal(), numRuns: 50 });

function buildCanvasScene(inputs: PrismParameters, viewport = PHONE) {
  return layOutScene(tracePrismSimulation(inputs).buildScene(viewport, true), viewport);
}

function buildInset(inputs: PrismParameters, viewport = PHONE) {
  const [{ scene, frame, labelFontSize }] = buildCanvasScene(inputs, viewport).insets;
  return layOutScene(scene, { ...viewport, ...frame, labelFontSize });
}

function measureHeading({ rays }: Scene, rayId: string): number {
  return measureSegment(getSceneElement(rays, rayId)).headingDeg;
}

function hasFiniteCoordinates(scene: Scene): boolean {
  return !/NaN|Infinity/.test(serializeNonFinite(scene));
}

function assertForAnyInputs(predicate: (inputs: PrismParameters) => boolean | void): void {
  fc.assert(fc.property(anyPrismInputs, predicate));
}

describe.each(VIEWPORTS)('on %s, over the range of every control', (_, viewport) => {
  test('all coordinates are finite', () => {
    assertForAnyInputs(inputs => hasFiniteCoordinates(buildCanvasScene(inputs, viewport)));
  });

  test('the handle is in the main area and clear of the back-swipe edge', () => {
    const { width, height } = computePrismLayout(viewport).mainArea;
    const allowedArea = { x: 20, y: 0, width: width - 20, height };

    assertForAnyInputs(inputs => {
      const handle = buildCanvasScene(inputs, viewport).handles[0].center;
      return containsRectangle(allowedArea, createSquare(handle, 19.9));
    });
  });

  test('a drag to where the handle already is keeps the entry angle', () => {
    assertForAnyInputs(inputs => {
      const handle = buildCanvasScene(inputs, viewport).handles[0].center;
      const changes = tracePrismSimulation(inputs).dragHandle('source', handle, viewport);

      // The slider's step is 1°.
      expect(Math.abs(Number(changes?.values?.entryDeg) - inputs.entryDeg)).toBeLessThan(0.501);
    });
  });

  test('the entry angle is labeled', () => {
    assertForAnyInputs(inputs =>
      buildCanvasScene(inputs, viewport).labels.some(({ id }) => id === 'entry'),
    );
  });

  test('the apex angle is labeled when every color exits', () => {
    assertForAnyInputs(inputs => {
      fc.pre(traceInputs(inputs).reflectedRays.length === 0);
      return buildCanvasScene(inputs, viewport).labels.some(({ id }) => id === 'apex');
    });
  });

  test('no label overlaps a ray or the inset', () => {
    assertForAnyInputs(inputs => {
      const { labels, rays, insets } = buildCanvasScene(inputs, viewport);
      return !labels.some(
        ({ frame }) =>
          rays.some(ray => crossesRectangle(ray, frame)) ||
          insets.some(inset => overlapsRectangle(inset.frame, frame)),
      );
    });
  });

  test('the inset has exactly one title', () => {
    assertForAnyInputs(inputs => {
      fc.pre(traceInputs(inputs).exitedRays.length > 0);
      expect(buildInset(inputs, viewport).labels.filter(({ id }) => id === 'title')).toHaveLength(
        1,
      );
    });
  });
});

describe('the canvas', () => {
  test.each([
    ['exit-red', 38.62],
    ['exit-violet', 40.18],
  ])('draws %s at its true deviation', (rayId, expectedDeg) => {
    const scene = buildCanvasScene(DEFAULT_INPUTS);

    expect(measureHeading(scene, rayId) - measureHeading(scene, 'beam')).toBeCloseTo(
      expectedDeg,
      2,
    );
  });

  test('draws a reflection at full strength and its later path faintly', () => {
    const { rays } = buildCanvasScene(createIndexPrism(1.5, 60, 0));

    expect(rays.map(ray => ray.brightness)).toEqual([1, 1, 1, 0.3]);
  });
});

describe('the inset', () => {
  test('magnifies the spread by the factor that it states', () => {
    const scene = buildInset(DEFAULT_INPUTS);
    const statedFactor = Number(getSceneElement(scene.labels, 'title').text.split('×')[1]);
    const drawnDeg = measureHeading(scene, 'inset-violet') - measureHeading(scene, 'inset-red');

    expect(drawnDeg / statedFactor).toBeCloseTo(40.18 - 38.62, 1);
  });

  test('draws the smaller spread of a lower index as a narrower fan', () => {
    const fanHeights = [1.33, 1.42, 1.52].map(refractiveIndex => {
      const { rays } = buildInset(createIndexPrism(refractiveIndex, 45, 40));
      return getSceneElement(rays, 'inset-violet').end.y - getSceneElement(rays, 'inset-red').end.y;
    });

    expect(fanHeights[0]).toBeLessThan(fanHeights[1]);
    expect(fanHeights[1]).toBeLessThan(fanHeights[2]);
  });

  test('joins seven distinct rays with one band', () => {
    const { rays, bands } = buildInset(DEFAULT_INPUTS);

    const rayEnds = rays.filter(ray => ray.id.startsWith('inset-')).map(ray => ray.end.y);

    expect(new Set(rayEnds).size).toBe(7);
    expect(bands[0].edges.map(edge => edge.end.y)).toEqual(rayEnds);
  });

  test('is replaced by a banner when no color exits', () => {
    const viewport = createViewport({ width: 364, height: 314 }, 'standard');

    const { insets, labels } = tracePrismSimulation(createIndexPrism(2.4, 60, 50)).buildScene(
      viewport,
      true,
    );

    expect(insets).toEqual([]);
    expect(labels.at(-1)?.text).toBe('Total internal reflection');
  });
});

describe('a figure', () => {
  const thumbnail = createViewport({ width: 64, height: 52 }, 'thumbnail');

  test('has finite coordinates as a thumbnail', () => {
    assertForAnyInputs(inputs =>
      hasFiniteCoordinates(tracePrismSimulation(inputs).buildScene(thumbnail, false)),
    );
  });

  test('has one yellow ray for a medium without dispersion', () => {
    const medium = { ...DEFAULT_INPUTS.medium, cauchyB: 0 };
    const { rays } = tracePrismSimulation({ ...DEFAULT_INPUTS, medium }).buildScene(
      thumbnail,
      false,
    );

    expect(rays.map(ray => ray.color)).toEqual(Array(3).fill('#FFC82E'));
  });
});
