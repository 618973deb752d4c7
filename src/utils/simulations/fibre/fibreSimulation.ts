import type { Readout } from '../../../types/simulationResult';
import { describeMedium } from '../../materials/media';
import { formatSpokenAngle } from '../../text/formatting';
import { FLINT_GLASS, FUSED_SILICA } from '../definition/defaultMedia';
import { defineSimulation } from '../definition/defineSimulation';
import {
  PARTIAL_REFLECTION_TOOL,
  PROTRACTOR_TOOL,
  WAVELENGTH_TOOL,
  WAVES_TOOL,
} from '../definition/instrumentTools';
import { createAngleReadout, createTargetReadout, GRAZING_NOTE } from '../definition/readouts';
import { INCIDENCE_RANGE } from '../definition/sliders';
import { computeDraggedFibreEntry } from './fibreLayout';
import { traceFibre, type FibreInputs, type FibreModel, type FibreOutcome } from './fibreModel';
import { buildFibreScene } from './fibreScene';

const OUTCOME_READOUTS: Record<FibreOutcome, Pick<Readout, 'value' | 'tone'>> = {
  axial: { value: 'Straight', tone: 'neutral' },
  guided: { value: 'Guided', tone: 'success' },
  grazing: { value: 'Grazes', tone: 'incidence' },
  leaking: { value: 'Leaks', tone: 'incidence' },
};

const OUTCOME_DESCRIPTIONS: Record<FibreOutcome, string> = {
  axial: 'runs straight along the axis',
  guided: 'is guided by total internal reflection',
  grazing: 'runs along the wall of the core',
  leaking: 'leaks into the cladding',
};

function formatReadouts(
  { values, outcome, acceptanceDeg, criticalAngleDeg }: FibreModel,
  precision: number,
): Readout[] {
  const acceptance = { id: 'acceptance-angle', label: 'Accepts up to', tone: 'success' } as const;
  return [
    acceptanceDeg === null || acceptanceDeg > INCIDENCE_RANGE.max
      ? createAngleReadout(acceptance, acceptanceDeg, precision)
      : createTargetReadout(
          { ...acceptance, target: { key: 'entryDeg', value: acceptanceDeg } },
          values.entryDeg,
          precision,
        ),
    createAngleReadout(
      { id: 'critical-angle', label: 'Critical angle', tone: 'danger' },
      criticalAngleDeg,
      precision,
    ),
    { id: 'outcome', label: 'This ray', ...OUTCOME_READOUTS[outcome] },
  ];
}

function describeQuestion({ values, media }: FibreModel): string {
  const fibre = `a fibre of ${describeMedium(media.core)} clad in ${describeMedium(media.cladding)}`;
  return `Light enters ${fibre} at ${formatSpokenAngle(values.entryDeg)}`;
}

function describeOutcome(model: FibreModel): string {
  const { outcome, acceptanceDeg } = model;
  const acceptance =
    acceptanceDeg === null
      ? 'The fibre guides no light, because the core’s index is not above the cladding’s.'
      : `The fibre accepts light up to ${formatSpokenAngle(acceptanceDeg)}.`;
  return `${describeQuestion(model)} and ${OUTCOME_DESCRIPTIONS[outcome]}. ${acceptance}`;
}

export const fibreSimulation = defineSimulation<
  FibreInputs['values'],
  keyof FibreInputs['media'],
  FibreModel
>({
  id: 'fibre',
  name: 'Fibre',
  tile: { group: 'Surfaces', summary: 'Trap light in glass' },
  suggestion:
    'Find the steepest ray that stays in the core. A cladding of lower index widens the cone.',
  defaultInputs: { values: { entryDeg: 40 }, media: { core: FLINT_GLASS, cladding: FUSED_SILICA } },
  sliders: [{ key: 'entryDeg', label: 'Entry angle', unit: '°', range: INCIDENCE_RANGE }],
  mediumControls: [
    { key: 'core', label: 'Core', sheetTitle: 'Core material' },
    { key: 'cladding', label: 'Cladding', sheetTitle: 'Cladding material' },
  ],
  tools: [PROTRACTOR_TOOL, WAVES_TOOL, WAVELENGTH_TOOL, PARTIAL_REFLECTION_TOOL],
  traceModel: traceFibre,
  formatReadouts,
  createNotes: ({ outcome }) => (outcome === 'grazing' ? [GRAZING_NOTE] : []),
  describeQuestion,
  describeOutcome,
  buildScene: buildFibreScene,
  handles: {
    source: (point, viewport) => ({ entryDeg: computeDraggedFibreEntry(point, viewport) }),
  },
});
