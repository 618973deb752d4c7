import type { FactTopic } from '../../../types/fact';
import type { SimulationPreset } from '../../../types/lesson';

/** This glass disperses enough for the colors to separate at true scale. */
export const SPECTRUM_ARTWORK: SimulationPreset = {
  kind: 'prism',
  materialId: 'sf11-glass',
  apexDeg: 60,
  entryDeg: 66,
};

export const TOPIC_ARTWORK: Record<FactTopic, SimulationPreset> = {
  Sky: { kind: 'experiment', experimentId: 'raindrop', values: {}, materialIds: {} },
  Materials: {
    kind: 'boundary',
    topMaterialId: 'air',
    bottomMaterialId: 'diamond',
    incidenceDeg: 55,
  },
  Life: { kind: 'experiment', experimentId: 'lens', values: {}, materialIds: {} },
  History: SPECTRUM_ARTWORK,
  Technology: { kind: 'experiment', experimentId: 'fibre', values: {}, materialIds: {} },
};
