import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Circle } from 'react-native-svg';
import type { ReactTestInstance } from 'react-test-renderer';
import { Canvas } from '../../../src/component/canvas/Canvas';
import { SceneView } from '../../../src/component/canvas/SceneView';
import type { ScenePart } from '../../../src/types/scene';
import { composeScene } from '../../../src/utils/scene/composeScene';
import { buildTestScene } from '../../support/boundaryScenes';
import { flushUpdates } from '../../support/deviceEvents';

const POINT = { x: 120, y: 80 };
const SEGMENT = { start: { x: 0, y: 0 }, end: POINT };

async function renderScene(part: ScenePart): Promise<void> {
  render(
    <Canvas description="Scene">
      <SceneView scene={composeScene([part])} />
    </Canvas>,
  );
  await flushUpdates();
}

/** Sums the transform `name` over the native views from `element` up to the root. */
function sumTransforms(element: ReactTestInstance | null, name: string): number {
  if (element === null) {
    return 0;
  }
  const style = typeof element.type === 'string' ? StyleSheet.flatten(element.props.style) : null;
  const value = style?.transform?.find((transform: object) => name in transform)?.[name] ?? 0;
  return parseFloat(value) + sumTransforms(element.parent, name);
}

test('a body has the path of its scene element', async () => {
  const path = 'M0 0H90V40Z';
  const tint = { category: null, refractiveIndex: 1.5 };

  await renderScene({ bodies: [{ id: 'prism', path, tint, strongEdge: 'top', hasOutline: true }] });

  expect(screen.getByTestId('body-prism')).toHaveProp('d', path);
});

test('a ray with a quarter of the power is half opaque', async () => {
  await renderScene({ rays: [{ id: 'faint', ...SEGMENT, color: '#FF0000', brightness: 0.25 }] });

  expect(screen.getByTestId('ray-faint')).toHaveProp('strokeOpacity', 0.5);
});

test.each([true, false])('a guide has a dash array when isDashed is: %p', async isDashed => {
  await renderScene({ guides: [{ id: 'normal', ...SEGMENT, tone: 'neutral', isDashed }] });

  expect(Array.isArray(screen.getByTestId('guide-normal').props.strokeDasharray)).toBe(isDashed);
});

test('a marker is drawn at its center', async () => {
  await renderScene({
    markers: [{ id: 'focus', shape: 'dot', center: POINT, radius: 3, color: '#FF0000' }],
  });

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ cx: 120, cy: 80, r: 3 });
});

test('a label is centered on its anchor', async () => {
  const anchors = [{ ...POINT, alignment: 'center' } as const];

  await renderScene({
    labels: [{ id: 'angle', text: '30°', tone: 'neutral', variant: 'value', anchors }],
  });

  const label = screen.getByTestId('label-angle');
  const { width, height } = StyleSheet.flatten(label.props.style);
  expect({
    x: sumTransforms(label, 'translateX') + width / 2,
    y: sumTransforms(label, 'translateY') + height / 2,
  }).toEqual({ x: expect.closeTo(120, 0), y: expect.closeTo(80, 0) });
});

test('a protractor is centered on its hit', async () => {
  const radii = { innerRadius: 40, tickRadius: 45, outerRadius: 50 };

  await renderScene({
    protractors: [{ id: 'scale', center: POINT, normalDeg: 90, fontSize: 9, ...radii }],
  });

  expect(screen.getByTestId('protractor')).toHaveStyle({
    transform: [{ translateX: 70 }, { translateY: 30 }],
  });
});

test('from air into water at 30°, each wave train has the heading of its ray', async () => {
  await renderScene(buildTestScene([1, 1.333, 30], { showWaves: true }));

  const headingsDeg = screen
    .getAllByTestId('wave-train')
    .map(view => sumTransforms(view, 'rotate'));

  expect(headingsDeg).toEqual([expect.closeTo(90 - 30, 1), expect.closeTo(90 - 22.03, 1)]);
});
