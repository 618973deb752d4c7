import fc from 'fast-check';
import { getBuiltInMedium } from '../../../src/store/builtInMedia';
import type { BoundaryInputs } from '../../../src/types/simulation';
import { createBoundaryInputs } from '../../../src/utils/simulations/boundary/boundaryInputs';
import { createLabDiagram } from '../../../src/utils/simulations/boundary/boundaryModel';
import { buildFigureScene } from '../../../src/utils/simulations/registry/figures';
import { buildBoundaryScene } from '../../../src/utils/simulations/boundary/boundaryScene';
import { createWaveTrains } from '../../../src/utils/instruments/wavefronts';
import { createViewport } from '../../../src/utils/scene/viewport';
import { createIndexMedium } from '../../../src/utils/materials/media';
import { incidenceArbitrary, indexArbitrary } from '../../support/arbitraries';
import { getSceneElement } from '../../support/sceneElements';
import { serializeNonFinite } from '../../support/serializeNonFinite';

const PHONE_VIEWPORT = createViewport({ width: 366, height: 312 }, 'standard', 4);
const VIEWPORTS = [
  PHONE_VIEWPORT,
  createViewport({ width: 296, height: 205 }, 'standard', 5),
  createViewport({ width: 363, height: 303 }, 'standard', 4),
  createViewport({ width: 448, height: 1010 }, 'standard', 4),
  createViewport({ width: 390, height: 711 }, 'presentation', 1),
  createViewport({ width: 320, height: 496 }, 'presentation', 1),
  createViewport({ width: 750, height: 317 }, 'presentation', 1),
];
const ALL_ANGLES_DEG = [0, ...Array.from({ length: 180 }, (_, index) => (4 + 5 * index) / 10)];

function createInputs(n1: number, n2: number, incidenceDeg: number) {
  return createBoundaryInputs(createIndexMedium(n1), createIndexMedium(n2), incidenceDeg);
}

function buildScene(inputs: BoundaryInputs, viewport = PHONE_VIEWPORT, precision = 1) {
  return buildBoundaryScene(createLabDiagram(inputs, precision), viewport);
}

function getRay(inputs: BoundaryInputs, rayId: string) {
  return getSceneElement(buildScene(inputs).rays, rayId);
}

const inputsArbitrary = fc
  .tuple(indexArbitrary, indexArbitrary, incidenceArbitrary)
  .map(values => createInputs(...values));

test('air to 1.5 at 45° is drawn at 28.13° on a canvas that is not square', () => {
  const { start, end } = getRay(createInputs(1, 1.5, 45), 'refracted');

  expect((Math.atan2(end.x - start.x, end.y - start.y) * 180) / Math.PI).toBeCloseTo(28.13, 2);
});

test('equal media have no reflected ray', () => {
  const { rays } = buildScene(createInputs(1.5, 1.5, 40));

  expect(rays.map(ray => ray.id)).not.toContain('reflected');
});

test.each([
  [1, 1.5, 0, 0.1],
  [1, 2.417, 60, 0.2113],
  [1.5, 1, 45, 1],
])(
  'from %d to %d at %d° the reflected ray has a brightness of %d',
  (n1, n2, incidenceDeg, expectedBrightness) => {
    expect(getRay(createInputs(n1, n2, incidenceDeg), 'reflected').brightness).toBeCloseTo(
      expectedBrightness,
      4,
    );
  },
);

test('the ray takes the color of its wavelength', () => {
  expect(getRay({ ...createInputs(1, 1.5, 30), wavelengthNm: 530 }, 'incident').color).toBe(
    '#3DEB6E',
  );
});

test('"Silicon (infrared)" has its full width on the smallest phone', () => {
  const inputs = createBoundaryInputs(getBuiltInMedium('air'), getBuiltInMedium('silicon'), 45);

  const [narrowWidth, unlimitedWidth] = [294, 900].map(width => {
    const { labels } = buildScene(inputs, createViewport({ width, height: 204 }, 'standard', 4));
    return labels.find(label => label.id === 'bottom')?.frame.width;
  });

  expect(narrowWidth).toBe(unlimitedWidth);
});

test('the thumbnail of a set-up with hidden answers has only the incident ray', () => {
  const inputs = createInputs(1, 1.5, 45);
  const options = { ...inputs.options, hideAnswers: true };

  const { rays } = buildFigureScene(
    { kind: 'boundary', inputs: { ...inputs, options } },
    PHONE_VIEWPORT,
  );

  expect(rays.map(ray => ray.id)).toEqual(['incident']);
});

test('every coordinate is finite', () => {
  fc.assert(
    fc.property(inputsArbitrary, fc.constantFrom(...VIEWPORTS), (inputs, viewport) => {
      const drawing = [
        buildScene(inputs, viewport),
        createWaveTrains(createLabDiagram(inputs, 1), viewport),
      ];

      expect(serializeNonFinite(drawing)).not.toMatch(/NaN|Infinity/);
    }),
  );
});

test('no ray passes through a label', () => {
  fc.assert(
    fc.property(inputsArbitrary, fc.constantFrom(...VIEWPORTS), (inputs, viewport) => {
      const { rays, labels } = buildScene(inputs, viewport);
      const rayPoints = rays.flatMap(({ start, end }) =>
        Array.from({ length: 101 }, (_, percent) => ({
          x: start.x + ((end.x - start.x) * percent) / 100,
          y: start.y + ((end.y - start.y) * percent) / 100,
        })),
      );

      const crossedLabels = labels.filter(({ frame: { x, y, width, height } }) =>
        rayPoints.some(
          point => point.x > x && point.x < x + width && point.y > y && point.y < y + height,
        ),
      );

      expect(crossedLabels).toEqual([]);
    }),
  );
});

describe.each(VIEWPORTS)('on a canvas of $width×$height', viewport => {
  test.each([
    ['air', 'water', 1],
    ['air', 'water', 2],
    ['water', 'air', 1],
    ['water', 'air', 2],
    ['diamond', 'air', 1],
    ['crown-glass', 'water', 2],
  ])(
    '%s over %s at precision %d has its θ1 and outcome labels at every angle',
    (topId, bottomId, precision) => {
      const incompleteAngles = ALL_ANGLES_DEG.filter(incidenceDeg => {
        const inputs = createBoundaryInputs(
          getBuiltInMedium(topId),
          getBuiltInMedium(bottomId),
          incidenceDeg,
        );
        const labelIds = buildScene(inputs, viewport, precision).labels.map(label => label.id);
        return !/^theta1,(theta2|reflection)/.test(labelIds.join());
      });

      expect(incompleteAngles.join(' ')).toBe('');
    },
  );
});

describe('wavefronts', () => {
  function createTrains(inputs: BoundaryInputs) {
    return createWaveTrains(createLabDiagram(inputs, 1), PHONE_VIEWPORT);
  }

  test.each(['theta1', 'theta2'])('the %s label is clear of the crests at 0°', labelId => {
    const inputs = createInputs(1, 1.5, 0);
    const { labels } = buildScene({
      ...inputs,
      options: { ...inputs.options, showWavefronts: true },
    });

    const { frame } = getSceneElement(labels, labelId);
    const crestLeftX = (PHONE_VIEWPORT.width - createTrains(inputs)[0].beamWidth) / 2;

    expect(frame.x + frame.width).toBeLessThan(crestLeftX);
  });

  test('the theta1 label is clear of the totally reflected crests at 60°', () => {
    const inputs = createInputs(1.333, 1, 60);
    const { labels } = buildScene({
      ...inputs,
      options: { ...inputs.options, showWavefronts: true },
    });

    const { frame } = labels.find(label => label.id === 'theta1');
    const cornerX = frame.x + frame.width - PHONE_VIEWPORT.width / 2;
    const cornerHeight = PHONE_VIEWPORT.height / 2 - frame.y - frame.height;
    const distanceFromRay = cornerHeight * Math.sin(Math.PI / 3) - cornerX * Math.cos(Math.PI / 3);

    expect(distanceFromRay).toBeGreaterThan(createTrains(inputs)[1].beamWidth / 2);
  });

  test('the spacing halves in a medium of index 2', () => {
    const [incident, refracted] = createTrains(createInputs(1, 2, 30));

    expect(refracted.spacing).toBeCloseTo(incident.spacing / 2, 9);
  });

  test('both waves have the same number of crests per length of boundary', () => {
    fc.assert(
      fc.property(inputsArbitrary, inputs => {
        const [incidentDensity, outgoingDensity] = createTrains(inputs).map(
          ({ headingDeg, spacing }) => Math.cos((headingDeg * Math.PI) / 180) / spacing,
        );

        expect(outgoingDensity).toBeCloseTo(incidentDensity, 9);
      }),
    );
  });
});
