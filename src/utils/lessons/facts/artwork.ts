import type { FactTopic } from '../../../types/fact';
import type { SimulationPreset } from '../../../types/lesson';

/** This glass disperses enough for the colors to separate at true scale. */
export const SPECTRUM_ARTWORK: SimulationPreset = {
  kind: 'simulation',
  simulationId: 'prism',
  values: { apexDeg: 60, entryDeg: 66 },
  materialIds: { material: 'sf11-glass' },
};

export const TOPIC_ARTWORK: Record<FactTopic, SimulationPreset> = {
  Sky: { kind: 'simulation', simulationId: 'raindrop' },
  Materials: {
    kind: 'simulation',
    simulationId: 'boundary',
    values: { incidenceDeg: 55 },
    materialIds: { bottom: 'diamond' },
  },
  Life: { kind: 'simulation', simulationId: 'lens' },
  History: SPECTRUM_ARTWORK,
  Technology: { kind: 'simulation', simulationId: 'fibre' },
};
