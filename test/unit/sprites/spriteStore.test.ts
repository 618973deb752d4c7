import type { Scene, SceneLabel } from '../../../src/types/scene';
import { createDraftStore } from '../../../src/utils/scene/draftStore';
import { createSpriteStore } from '../../../src/utils/sprites/spriteStore';
import { convertScene, RAY } from './spriteSupport';

jest.useFakeTimers();

const LABEL: SceneLabel = {
  id: 'theta1',
  text: '30.0°',
  tone: 'incidence',
  variant: 'value',
  frame: { x: 0, y: 0, width: 50, height: 20 },
  alignment: 'left',
};
const TURNED_RAY = { ...RAY, end: { x: 10, y: 520 } };

/** Returns the state after the first move of a drag, when the draft throttles the next ones. */
function startDrag() {
  const draftStore = createDraftStore<Partial<Scene>>();
  draftStore.setChanges({});
  const applyPoses = jest.fn();
  const requestRender = jest.fn();
  const spriteStore = createSpriteStore(
    draftStore,
    changes => convertScene({ rays: [RAY], labels: [LABEL], ...changes }),
    applyPoses,
  );
  spriteStore.subscribe(requestRender);
  return { draftStore, spriteStore, applyPoses, requestRender };
}

test('a ray that turns needs no render', () => {
  const { draftStore, requestRender } = startDrag();

  draftStore.setChanges({ rays: [TURNED_RAY] });

  expect(requestRender).not.toHaveBeenCalled();
});

test('a ray that turns has its pose applied at once', () => {
  const { draftStore, applyPoses } = startDrag();

  draftStore.setChanges({ rays: [TURNED_RAY] });

  expect(applyPoses.mock.lastCall[0].sprites[0].pose.rotationDeg).toBe(90);
});

test.each([
  ['is removed', []],
  ['is replaced by another', [{ ...RAY, id: 'reflected' }]],
  ['changes its color', [{ ...RAY, color: '#FF3B3B' }]],
  ['gains an arrowhead', [{ ...RAY, arrowDistance: 50 }]],
])('a ray that %s is rendered at once', (_, rays) => {
  const { draftStore, requestRender } = startDrag();

  draftStore.setChanges({ rays });

  expect(requestRender).toHaveBeenCalledTimes(1);
});

test('new text is not rendered within the throttle interval', () => {
  const { draftStore, spriteStore } = startDrag();

  draftStore.setChanges({ labels: [{ ...LABEL, text: '31.0°' }] });

  expect(spriteStore.getScene().labels[0].text).toBe('30.0°');
});

test('new text is rendered after the throttle interval', () => {
  const { draftStore, spriteStore } = startDrag();

  draftStore.setChanges({ labels: [{ ...LABEL, text: '31.0°' }] });
  jest.runAllTimers();

  expect(spriteStore.getScene().labels[0].text).toBe('31.0°');
});
