import { screen } from '@testing-library/react-native';
import type { Point } from '../../src/types/geometry';

/** Returns the numbers of the path data that the native view `testID` received. */
export function readPathNumbers(testID: string): number[] {
  const { d } = screen.getByTestId(testID, { includeHiddenElements: true }).props;
  return d.match(/-?[\d.]+/g).map(Number);
}

/** Returns the first and the last point of a rendered path. */
export function readPathEnds(testID: string): [Point, Point] {
  const numbers = readPathNumbers(testID);
  const [endX, endY] = numbers.slice(-2);
  return [
    { x: numbers[0], y: numbers[1] },
    { x: endX, y: endY },
  ];
}

/** Returns the angle of start → end from straight down, positive toward the right. */
export function measureTilt(start: Point, end: Point): number {
  return (Math.atan2(end.x - start.x, end.y - start.y) * 180) / Math.PI;
}
