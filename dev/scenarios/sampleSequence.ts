import { getBuiltInMedium } from '../../src/store/builtInMedia';
import type { CustomMaterial } from '../../src/types/material';
import type { Sequence } from '../../src/types/records';
import { createMaterialMedium } from '../../src/utils/materials/media';
import { changeSimulation } from '../../src/utils/simulations/definition/inputs';
import { depthSimulation } from '../../src/utils/simulations/depth/depthSimulation';
import {
  createBenchSimulation,
  createBoundarySimulation,
  createPrismSimulation,
  createSequence,
  createSetup,
} from '../../test/support/recordFactories';

/** Five steps, with hidden answers, a caption near the limit, and a Bench that uses `material`. */
export function createSampleSequence(material: CustomMaterial, createdAt: string): Sequence {
  const waterToAir = createBoundarySimulation(
    getBuiltInMedium('water'),
    getBuiltInMedium('air'),
    55,
  );
  const steps = [
    {
      name: 'Into water',
      caption: 'Light slows down in water, and bends towards the normal.',
      simulation: createBoundarySimulation(),
    },
    {
      name: 'Out of water',
      caption:
        'Now the lamp is under the water. Sketch where you think the light goes next, then compare with your neighbour.',
      simulation: changeSimulation(waterToAir, { values: { answerMode: 'question' } }),
    },
    { name: 'The shallow pool', caption: '', simulation: depthSimulation.createSimulation() },
    {
      name: 'Newton’s prism',
      caption: 'Which colour bends most?',
      simulation: createPrismSimulation(),
    },
    {
      name: 'A prism of jelly',
      caption: 'Even jelly can turn a ray.',
      simulation: createBenchSimulation(createMaterialMedium(material)),
    },
  ];
  return createSequence(
    steps.map(({ name, simulation }) => createSetup({ name }, simulation)),
    steps.map(step => step.caption),
    { id: 'refraction', name: 'Year 9 refraction', createdAt },
  );
}
