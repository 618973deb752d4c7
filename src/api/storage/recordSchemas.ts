// These schemas reject only what the app cannot display. They are wider than the rules of the
// forms, because a rejected record is removed from the user's lists.
import type { CustomMaterial, MediumSnapshot } from '../../types/material';
import type {
  BoundarySetupState,
  Calculation,
  ExperimentSetupState,
  FormulaCalculation,
  LessonProgress,
  PracticeProgress,
  PrismSetupState,
  Settings,
  Setup,
  SetupIdentity,
  SnellCalculation,
} from '../../types/records';
import type { BoundaryOptions, PrismOptions } from '../../types/simulation';
import {
  allowNull,
  booleanSchema,
  createDictionarySchema,
  createEnumSchema,
  createObjectSchema,
  createRangeSchema,
  createUnionSchema,
  isoDateSchema,
  numberSchema,
  stringSchema,
} from './schemaBuilders';

const nullableStringSchema = allowNull(stringSchema);
const nullableNumberSchema = allowNull(numberSchema);
const indexSchema = createRangeSchema(1, 10);
const angleSchema = createRangeSchema(0, 90);
const countSchema = createRangeSchema(0, Number.MAX_SAFE_INTEGER);
const identityFields = { id: stringSchema, createdAt: isoDateSchema };
const namedFields = { ...identityFields, name: stringSchema };

export const customMaterialSchema = createObjectSchema<CustomMaterial>({
  ...namedFields,
  nD: indexSchema,
  cauchyB: numberSchema,
  category: createEnumSchema('Custom'),
  description: stringSchema,
  updatedAt: isoDateSchema,
});

const boundarySetupSchema = createObjectSchema<BoundarySetupState & SetupIdentity>({
  type: createEnumSchema('lab'),
  experimentId: createEnumSchema('boundary'),
  ...namedFields,
  topMaterialId: nullableStringSchema,
  topMaterialName: nullableStringSchema,
  n1: indexSchema,
  topCauchyB: numberSchema,
  bottomMaterialId: nullableStringSchema,
  bottomMaterialName: nullableStringSchema,
  n2: indexSchema,
  bottomCauchyB: numberSchema,
  incidenceDeg: angleSchema,
  wavelengthNm: createRangeSchema(300, 900),
  polarization: createEnumSchema('unpolarized', 's', 'p'),
  options: createObjectSchema<BoundaryOptions>({
    showProtractor: booleanSchema,
    showWavelengthControl: booleanSchema,
    showWavefronts: booleanSchema,
    showPolarizationControl: booleanSchema,
    showRefractionChart: booleanSchema,
    showReflectanceChart: booleanSchema,
    hidePartialReflection: booleanSchema,
    hideAnswers: booleanSchema,
  }),
});

const experimentSetupSchema = createObjectSchema<ExperimentSetupState & SetupIdentity>({
  type: createEnumSchema('lab'),
  experimentId: createEnumSchema('block', 'halfDisc', 'depth', 'fibre', 'lens', 'raindrop'),
  ...namedFields,
  values: createDictionarySchema(numberSchema),
  media: createDictionarySchema(
    createObjectSchema<MediumSnapshot>({
      materialId: nullableStringSchema,
      name: nullableStringSchema,
      refractiveIndex: indexSchema,
      cauchyB: numberSchema,
    }),
  ),
});

const prismSetupSchema = createObjectSchema<PrismSetupState & SetupIdentity>({
  type: createEnumSchema('prism'),
  ...namedFields,
  materialId: nullableStringSchema,
  materialName: nullableStringSchema,
  nD: indexSchema,
  cauchyB: numberSchema,
  apexDeg: createRangeSchema(1, 90),
  entryDeg: angleSchema,
  options: createObjectSchema<PrismOptions>({
    showColorTable: booleanSchema,
    showDeviationChart: booleanSchema,
  }),
});

export const setupSchema = createUnionSchema<Setup>(
  boundarySetupSchema,
  experimentSetupSchema,
  prismSetupSchema,
);

const snellCalculationSchema = createObjectSchema<SnellCalculation>({
  formulaId: createEnumSchema('snell'),
  ...identityFields,
  n1: nullableNumberSchema,
  theta1: nullableNumberSchema,
  n2: nullableNumberSchema,
  theta2: nullableNumberSchema,
  solveFor: createEnumSchema('n1', 'theta1', 'n2', 'theta2'),
  angleReference: createEnumSchema('normal', 'surface'),
  result: nullableNumberSchema,
  tir: booleanSchema,
});

const formulaCalculationSchema = createObjectSchema<FormulaCalculation>({
  formulaId: createEnumSchema(
    'criticalAngle',
    'lightSpeed',
    'wavelength',
    'travelTime',
    'apparentDepth',
    'brewster',
    'minimumDeviation',
    'prism',
    'twoWavelengthRefraction',
    'slab',
    'fibre',
  ),
  ...identityFields,
  solveFor: nullableStringSchema,
  values: createDictionarySchema(numberSchema),
  choices: createDictionarySchema(stringSchema),
});

export const calculationSchema = createUnionSchema<Calculation>(
  snellCalculationSchema,
  formulaCalculationSchema,
);

export const lessonProgressSchema = createObjectSchema<LessonProgress>({
  lessonId: stringSchema,
  readAt: isoDateSchema,
});

export const practiceProgressSchema = createObjectSchema<PracticeProgress>({
  topicId: stringSchema,
  answerCount: countSchema,
  correctCount: countSchema,
});

export const settingsSchema = createObjectSchema<Settings>({
  showLaunchFact: booleanSchema,
  precision: createEnumSchema(1, 2),
  theme: createEnumSchema('system', 'light', 'dark'),
  openingFactId: nullableStringSchema,
  lastFactId: nullableStringSchema,
  lastTab: createEnumSchema('Lab', 'Prism', 'Calculator', 'Materials', 'Learn'),
});
