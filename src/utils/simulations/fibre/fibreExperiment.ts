import type { ControlMark, Readout } from '../../../types/experiment';
import { INCIDENCE_RANGE } from '../boundary/boundaryControls';
import { describeMedium } from '../../materials/media';
import { formatSpokenAngle } from '../../text/formatting';
import { FLINT_GLASS, FUSED_SILICA } from '../definition/defaultMedia';
import { defineExperiment } from '../definition/defineExperiment';
import { createAngleReadout } from '../definition/readouts';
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

function getMarks({ acceptanceDeg }: FibreModel): ControlMark[] {
  return acceptanceDeg === null || acceptanceDeg > INCIDENCE_RANGE.max
    ? []
    : [{ value: acceptanceDeg, color: 'success' }];
}

function formatReadouts(
  { outcome, acceptanceDeg, criticalAngleDeg }: FibreModel,
  precision: number,
): Readout[] {
  return [
    createAngleReadout(
      { id: 'acceptance-angle', label: 'Accepts up to', tone: 'success' },
      acceptanceDeg,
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

function describeOutcome({ values, media, outcome, acceptanceDeg }: FibreModel): string {
  const fibre = `a fibre of ${describeMedium(media.core)} clad in ${describeMedium(media.cladding)}`;
  const acceptance =
    acceptanceDeg === null
      ? 'The fibre guides no light, because the core’s index is not above the cladding’s.'
      : `The fibre accepts light up to ${formatSpokenAngle(acceptanceDeg)}.`;
  return `Light enters ${fibre} at ${formatSpokenAngle(values.entryDeg)} and ${OUTCOME_DESCRIPTIONS[outcome]}. ${acceptance}`;
}

export const fibreExperiment = defineExperiment<FibreInputs, FibreModel>({
  name: 'Fibre',
  summary: 'Trap light in glass',
  suggestion:
    'Find the steepest ray that stays in the core. A cladding of lower index widens the cone.',
  defaultInputs: { values: { entryDeg: 40 }, media: { core: FLINT_GLASS, cladding: FUSED_SILICA } },
  sliders: [{ key: 'entryDeg', label: 'Entry angle', unit: '°', range: INCIDENCE_RANGE }],
  mediumControls: [
    { key: 'core', label: 'Core', sheetTitle: 'Core material' },
    { key: 'cladding', label: 'Cladding', sheetTitle: 'Cladding material' },
  ],
  traceModel: traceFibre,
  getMarks,
  formatReadouts,
  describeOutcome,
  buildScene: buildFibreScene,
  computeDraggedValue: computeDraggedFibreEntry,
});
