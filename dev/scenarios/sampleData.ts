import { getBuiltInMedium } from '../../src/store/builtInMedia';
import { createMaterialMedium } from '../../src/utils/materials/media';
import { depthSimulation } from '../../src/utils/simulations/depth/depthSimulation';
import {
  createBenchSimulation,
  createBoundarySimulation,
  createCalculation,
  createCustomMaterial,
  createPrismSimulation,
  createSamplePractical,
  createSetup,
} from '../../test/support/recordFactories';
import type { SeedData } from '../../test/support/seededStorage';
import { createSampleSequence } from './sampleSequence';

const HOUR_MS = 3_600_000;

function createPastTimestamp(hourCount: number): string {
  return new Date(Date.now() - hourCount * HOUR_MS).toISOString();
}

/** A teacher's records, which cover every kind of set-up and every mark of a material. */
export function createSampleData(): SeedData {
  const air = getBuiltInMedium('air');
  const syrup = createCustomMaterial({
    id: 'sugar-syrup',
    name: 'Sugar syrup',
    nD: 1.42,
    description: 'Equal masses of sugar and water, measured in the half-disc tank.',
  });
  const jelly = createCustomMaterial({ id: 'clear-jelly', name: 'Clear jelly', nD: 1.35 });
  const removedResin = createMaterialMedium(createCustomMaterial());
  const changedSyrup = createMaterialMedium({ ...syrup, nD: 1.4 });
  const simulationsByName = {
    'Demo 1': createBoundarySimulation(),
    'Year 10 dispersion': createPrismSimulation(),
    'Resin puzzle': createBoundarySimulation(removedResin, air, 55),
    'Why the pool looks shallow from the side': depthSimulation.createSimulation({
      values: { depthCm: 60, viewingDeg: 40 },
    }),
    'Syrup tank': createBoundarySimulation(air, changedSyrup, 50),
    'Thermal camera lens': createBoundarySimulation(air, getBuiltInMedium('germanium'), 60),
    'Jelly prism': createBenchSimulation(createMaterialMedium(jelly)),
  } as const;

  return {
    customMaterials: [syrup, jelly],
    setups: Object.entries(simulationsByName).map(([name, simulation], index) =>
      createSetup(
        { id: `setup-${index}`, name, createdAt: createPastTimestamp(index * 21.3) },
        simulation,
      ),
    ),
    sequences: [createSampleSequence(jelly, createPastTimestamp(20))],
    calculations: [
      createCalculation({ createdAt: createPastTimestamp(1) }),
      createCalculation({
        id: 'calculation-2',
        theta1: 45,
        result: null,
        tir: true,
        createdAt: createPastTimestamp(26),
      }),
    ],
    practicals: [createSamplePractical({ createdAt: createPastTimestamp(50) })],
    solvedChallenges: [{ challengeId: 'corner', solvedAt: createPastTimestamp(3) }],
    practiceProgress: [
      { topicId: 'snell', answerCount: 10, correctCount: 8 },
      { topicId: 'criticalAngle', answerCount: 5, correctCount: 3 },
    ],
  };
}
