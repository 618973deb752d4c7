import fc from 'fast-check';
import { summarizeSimulation } from '../../../../src/utils/records/setupSummary';
import { createViewport } from '../../../../src/utils/scene/viewport';
import { traceHalfDisc } from '../../../../src/utils/simulations/halfDisc/halfDiscModel';
import { halfDiscSimulation } from '../../../../src/utils/simulations/halfDisc/halfDiscSimulation';
import { getSceneElement, layOutScene } from '../../../support/sceneElements';
import { ANY_MEDIUM, generateValue } from '../../../support/simulationArbitraries';
import {
  buildPhoneScene,
  getReadouts,
  getTargetValue,
  PHONE_VIEWPORT,
  restoreVersion1Values,
  traceExperiment,
} from '../../../support/simulationResults';

const DISC = { disc: 1.49 };
const CENTER = { x: PHONE_VIEWPORT.width / 2, y: PHONE_VIEWPORT.height / 2 };

const ANY_HALF_DISC = fc
  .record({
    values: fc.record({
      side: fc.constantFrom('flat', 'curved'),
      incidenceDeg: generateValue({ min: 0, max: 90 }),
    }),
    media: fc.record({ disc: ANY_MEDIUM }),
  })
  .map(traceHalfDisc);

test('the critical angle of index 1.49 is 42.2°', () => {
  expect(getReadouts('halfDisc', { side: 'curved' }, DISC)['critical-angle']).toBe('42.2°');
});

test('light from the flat side has no critical angle', () => {
  expect(getReadouts('halfDisc', { side: 'flat' }, DISC)['critical-angle']).toBe('None');
});

test.each([
  { side: 'flat', incidenceDeg: 40, refraction: '25.6°' },
  { side: 'curved', incidenceDeg: 30, refraction: '48.2°' },
  { side: 'curved', incidenceDeg: 42.1, refraction: '87.4°' },
  { side: 'curved', incidenceDeg: 42.2, refraction: 'None' },
  { side: 'flat', incidenceDeg: 90, refraction: 'None' },
])(
  '$incidenceDeg° from the $side side gives refraction $refraction',
  ({ refraction, ...values }) => {
    expect(getReadouts('halfDisc', values, DISC).refraction).toBe(refraction);
  },
);

test('an index of 1.5 reflects 4% along the normal', () => {
  expect(getReadouts('halfDisc', { incidenceDeg: 0 }, { disc: 1.5 }).reflectance).toBe('4.0%');
});

test('the critical angle of crown glass has extra digits at 41.1°', () => {
  const readouts = getReadouts('halfDisc', { side: 'curved', incidenceDeg: 41.1 }, { disc: 1.522 });

  expect(readouts['critical-angle']).toBe('41.074°');
});

test('the target of the critical angle gives a grazing ray, with a note on its 0%', () => {
  const incidenceDeg = getTargetValue(
    traceExperiment('halfDisc', { side: 'curved' }),
    'critical-angle',
  );

  const { notes } = traceExperiment('halfDisc', { side: 'curved', incidenceDeg });

  expect(notes[0]?.message).toMatch(/grazing.*0%/);
});

test('a drag to 45° inside sets the side and an angle of 45°', () => {
  const point = { x: CENTER.x - 80, y: CENTER.y + 80 };

  const changes = traceExperiment('halfDisc', {}).dragHandle('source', point, PHONE_VIEWPORT);

  expect(changes?.values).toEqual({ side: 'curved', incidenceDeg: 45 });
});

test('from the curved side, the protractor starts on the flat face', () => {
  const { protractors } = buildPhoneScene('halfDisc', { side: 'curved', showProtractor: true });

  expect(getSceneElement(protractors, 'protractor').center).toEqual(CENTER);
});

test('from the curved side, Question only draws the light as far as the flat face', () => {
  const { rays, lightPath } = buildPhoneScene('halfDisc', {
    side: 'curved',
    answerMode: 'question',
  });

  expect([rays.at(-1)?.end, lightPath.at(-1)?.end]).toEqual([CENTER, CENTER]);
});

test.each([30, 42, 53, 76, 89])(
  'a presentation at %d° inside labels θ₁ and the critical angle',
  incidenceDeg => {
    const viewport = createViewport({ width: 390, height: 480 }, 'presentation');
    const result = traceExperiment('halfDisc', { side: 'curved', incidenceDeg });

    const { labels } = layOutScene(result.buildScene(viewport, true), viewport);

    expect(labels.map(label => label.id)).toEqual(expect.arrayContaining(['theta1', 'critical']));
  },
);

test.each([
  { sourceDeg: 40, side: 'flat', incidenceDeg: 40 },
  { sourceDeg: 90, side: 'flat', incidenceDeg: 90 },
  { sourceDeg: 135, side: 'curved', incidenceDeg: 45 },
  { sourceDeg: 180, side: 'curved', incidenceDeg: 0 },
  { sourceDeg: 210, side: 'curved', incidenceDeg: 30 },
  { sourceDeg: 335, side: 'flat', incidenceDeg: 25 },
  { sourceDeg: 360, side: 'flat', incidenceDeg: 0 },
])(
  'a version 1 source at $sourceDeg° opens at $incidenceDeg° on the $side side',
  ({ sourceDeg, ...expectedValues }) => {
    expect(restoreVersion1Values('halfDisc', { sourceDeg })).toMatchObject(expectedValues);
  },
);

test('a ray from any direction, corners included, enters once and leaves once', () => {
  fc.assert(
    fc.property(ANY_HALF_DISC, ({ trace }) => {
      expect(trace.kind).toBe('escaped');
      expect(trace.hits.filter(hit => hit.kind === 'refracted')).toHaveLength(2);
    }),
  );
});

test('only a ray along the flat face misses its center', () => {
  fc.assert(
    fc.property(ANY_HALF_DISC, ({ values, centerHit }) => {
      expect(centerHit === null).toBe(values.incidenceDeg === 90);
    }),
  );
});

test('the summary of a set-up names the side', () => {
  const simulation = halfDiscSimulation.createSimulation({ values: { side: 'curved' } });

  expect(summarizeSimulation(simulation, new Map(), 1)).toMatch(/Curved side · 40\.0°$/);
});
