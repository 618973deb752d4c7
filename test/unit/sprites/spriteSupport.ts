import type { Scene, SceneRay } from '../../../src/types/scene';
import type { SpriteScene } from '../../../src/types/sprite';
import { createViewport } from '../../../src/utils/scene/viewport';
import { createSpriteScene } from '../../../src/utils/sprites/createSpriteScene';

const VIEWPORT = createViewport({ width: 400, height: 500 }, 'standard');
const EMPTY_SCENE: Scene = {
  bodies: [],
  guides: [],
  arcs: [],
  rays: [],
  markers: [],
  labels: [],
  handle: null,
};

/** The hypotenuse of a 3-4-5 triangle, 500 long. */
export const RAY: SceneRay = {
  id: 'incident',
  start: { x: 10, y: 20 },
  end: { x: 310, y: 420 },
  color: '#FFC53D',
  brightness: 1,
};

export function convertScene(elements: Partial<Scene>): SpriteScene {
  return createSpriteScene({ ...EMPTY_SCENE, ...elements }, VIEWPORT);
}
