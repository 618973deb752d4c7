import type { Viewport } from '../../types/geometry';
import type { Scene } from '../../types/scene';
import type { PrismInputs } from '../../types/simulation';

export function buildPrismFigure(_inputs: PrismInputs, _viewport: Viewport): Scene {
  return { bodies: [], guides: [], arcs: [], rays: [], markers: [], labels: [], handle: null };
}

export function describePrism(_inputs: PrismInputs): string {
  return '';
}
