// Poses are delivered by ID, so of two sprites with one ID, one would never move.
import fc from 'fast-check';
import type { Scene } from '../../../src/types/scene';
import {
  EXPERIMENTS,
  TRACED_EXPERIMENT_IDS,
} from '../../../src/utils/simulations/registry/experiments';
import { buildStageScene } from '../../../src/utils/simulations/prism/stageScene';
import { createViewport } from '../../../src/utils/scene/viewport';
import { generateInputs } from '../experiments/arbitraries';
import { anyPrismInputs, traceInputs } from '../prism/prismSupport';
import { convertScene } from './spriteSupport';

const viewport = createViewport({ width: 366, height: 360 }, 'standard');

function findDuplicateIds(scene: Scene): string[] {
  const spriteIds = convertScene(scene).sprites.map(sprite => sprite.id);
  return spriteIds.filter((id, index) => spriteIds.indexOf(id) !== index);
}

test.each(TRACED_EXPERIMENT_IDS)('the sprites of %s have unique IDs', experimentId => {
  const experiment = EXPERIMENTS[experimentId];
  const options = { viewport, precision: 1, hasHandle: true };
  fc.assert(
    fc.property(generateInputs(experiment), inputs => {
      expect(findDuplicateIds(experiment.traceInputs(inputs).buildScene(options))).toEqual([]);
    }),
    { numRuns: 100 },
  );
});

test('the sprites of the prism have unique IDs', () => {
  fc.assert(
    fc.property(anyPrismInputs, inputs => {
      const scene = buildStageScene(inputs, traceInputs(inputs), 1, viewport);

      expect(findDuplicateIds(scene)).toEqual([]);
    }),
  );
});
