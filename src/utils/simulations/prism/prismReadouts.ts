import type { Readout, SimulationTable } from '../../../types/simulationResult';
import type { PrismRay } from '../../optics/prism';
import type { SpectralRay } from '../../optics/prismSpectrum';
import { formatAngle } from '../../text/formatting';
import { capitalizeFirstLetter } from '../../text/text';
import { createAngleReadout } from '../definition/readouts';
import type { PrismModel } from './prismModel';

export function formatDeviation(ray: PrismRay, precision: number): string {
  return ray.kind === 'exited' ? formatAngle(ray.deviationDeg, precision) : 'Reflected';
}

export function formatPrismReadouts({ spectrum }: PrismModel, precision: number): Readout[] {
  const { red, violet, spreadDeg } = spectrum;
  const deviations = [red, violet].map((ray): Readout => ({
    id: `${ray.line.name}-deviation`,
    label: `${capitalizeFirstLetter(ray.line.name)} deviation`,
    value: formatDeviation(ray, precision),
    tone: ray.kind === 'exited' ? 'neutral' : 'danger',
    dotColor: ray.line.color,
  }));
  const spread = { id: 'spread', label: 'Spread', tone: 'neutral' } as const;
  return [...deviations, createAngleReadout(spread, spreadDeg, precision)];
}

function createColorRow(ray: SpectralRay, precision: number): SimulationTable['rows'][number] {
  const exitAnglesDeg = ray.kind === 'exited' ? [ray.exitDeg, ray.deviationDeg] : [];
  const anglesDeg = [ray.firstRefractionDeg, ray.secondIncidenceDeg, ...exitAnglesDeg];
  return {
    name: capitalizeFirstLetter(ray.line.name),
    detail: `${ray.line.wavelengthNm} nm`,
    dotColor: ray.line.color,
    cells: anglesDeg.map(angleDeg => formatAngle(angleDeg, precision)),
    outcome: ray.kind === 'exited' ? undefined : 'Reflected',
  };
}

export function createColorTable({ spectrum }: PrismModel, precision: number): SimulationTable {
  return {
    title: 'Angles by colour',
    caption:
      'The face angles are inside the prism, from the normal. A negative angle is on the other side of the normal, so that ray bends towards the apex as it exits.',
    columnNames: ['Face 1', 'Face 2', 'Exit', 'Deviation'],
    rows: spectrum.rays.map(ray => createColorRow(ray, precision)),
  };
}
