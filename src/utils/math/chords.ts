import type { Arc, Segment } from '../../types/geometry';
import { getPolarPoint } from './vectors';

/** Approximates an arc by equal chords, each of which spans at most `maxChordDeg`. */
export function createChords(
  { center, radius, startDeg, sweepDeg }: Arc,
  maxChordDeg = 30,
): Segment[] {
  const chordCount = Math.ceil(Math.abs(sweepDeg) / maxChordDeg);
  return Array.from({ length: chordCount }, (_, index) => ({
    start: getPolarPoint(center, startDeg + (sweepDeg * index) / chordCount, radius),
    end: getPolarPoint(center, startDeg + (sweepDeg * (index + 1)) / chordCount, radius),
  }));
}
