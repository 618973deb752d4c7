import { snapDraggedValue } from '../../../src/utils/math/detents';

const RANGE = { min: 0, max: 89.9, step: 0.1 };

test.each([
  [29.7, 30],
  [30.4, 30],
  [29.5, 29.5],
  [32.34, 32.3],
  [89.7, 89.7],
  [120, 89.9],
])('an angle dragged to %d° becomes %d°', (draggedDeg, expectedDeg) => {
  expect(snapDraggedValue(draggedDeg, { range: RANGE, unit: '°' })).toBe(expectedDeg);
});

test('a length has no detents', () => {
  expect(snapDraggedValue(9.8, { range: RANGE, unit: ' cm' })).toBe(9.8);
});
