import { getSpectrumUnavailableReason } from '../../materials/materialGroups';
import { createIndexMedium } from '../../materials/media';
import { formatInputAngle } from '../../text/formatting';
import { createPrismBench } from '../bench/prismBench';
import { defineSimulation } from '../definition/defineSimulation';
import {
  PARTIAL_REFLECTION_TOOL,
  PROTRACTOR_TOOL,
  WAVES_TOOL,
} from '../definition/instrumentTools';
import { describePrismOutcome, describePrismQuestion } from './describePrism';
import { createDeviationChart } from './deviationChart';
import { prismCodec } from './prismCodec';
import { computeDraggedEntry } from './prismLayout';
import {
  DEFAULT_PRISM_INDEX,
  ENTRY_RANGE,
  tracePrismModel,
  type PrismModel,
  type PrismValues,
} from './prismModel';
import { createPrismNotes } from './prismNotes';
import { createColorTable, formatPrismReadouts } from './prismReadouts';
import { buildPrismScene } from './prismScene';

export const prismSimulation = defineSimulation<PrismValues, 'material', PrismModel>({
  id: 'prism',
  name: 'Prism',
  suggestion: 'Compare crown glass, flint glass and water. Which spreads the colours most?',
  screenName: 'Prism',
  testIDPrefix: 'prism',
  defaultInputs: {
    values: { apexDeg: 60, entryDeg: 50, showDeviationChart: false, showColorTable: false },
    media: { material: createIndexMedium(DEFAULT_PRISM_INDEX) },
  },
  sliders: [
    // A material or a typed index may exceed this range.
    {
      key: 'material',
      testName: 'index',
      label: 'Index',
      unit: '',
      range: { min: 1, max: 2.5, step: 0.01 },
    },
    {
      key: 'apexDeg',
      testName: 'apex',
      label: 'Apex angle',
      unit: '°',
      decimalCount: 0,
      range: { min: 20, max: 80, step: 1 },
    },
    { key: 'entryDeg', testName: 'entry', label: 'Entry angle', unit: '°', range: ENTRY_RANGE },
  ],
  mediumControls: [
    {
      key: 'material',
      label: 'Material',
      sheetTitle: 'Prism material',
      getUnavailableReason: getSpectrumUnavailableReason,
    },
  ],
  tools: [
    PROTRACTOR_TOOL,
    {
      key: 'showDeviationChart',
      icon: 'chart-line',
      label: 'Chart',
      description: 'The deviation at every entry angle, and its minimum',
      isInToolbar: true,
    },
    {
      key: 'showColorTable',
      icon: 'table',
      label: 'Angles by colour',
      description: 'Both faces, exit and deviation for all seven',
    },
    { ...WAVES_TOOL, isInToolbar: false },
    PARTIAL_REFLECTION_TOOL,
  ],
  traceModel: tracePrismModel,
  buildScene: buildPrismScene,
  handles: { source: (...drag) => ({ entryDeg: computeDraggedEntry(...drag) }) },
  formatReadouts: formatPrismReadouts,
  createNotes: createPrismNotes,
  charts: { showDeviationChart: createDeviationChart },
  tables: { showColorTable: createColorTable },
  createActions: ({ values, media }) => [
    {
      icon: 'shape-outline',
      label: 'Open in Bench',
      simulation: createPrismBench(media.material, values),
    },
  ],
  describeQuestion: describePrismQuestion,
  describeOutcome: describePrismOutcome,
  setupCodec: prismCodec,
  summarizeInputs: ({ values, media }, { formatMedium }) => [
    'Prism',
    formatMedium(media.material),
    formatInputAngle(values.apexDeg, 0),
  ],
});
