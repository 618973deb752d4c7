import type { Bench, SolvedChallenge } from './bench';
import type {
  AngleReference,
  CalculatorInputs,
  FieldContents,
  FormulaId,
  SnellVariableId,
} from './calculator';
import type { CustomMaterial, MediumSnapshot } from './material';
import type { TabName } from './navigation';
import type { Practical } from './practical';
import type { InputValues } from './simulation';

export interface RecordIdentity {
  id: string;
  /** ISO 8601 timestamp. */
  createdAt: string;
}

export interface BoundarySetupState {
  type: 'lab';
  experimentId: 'boundary';
  topMaterialId: string | null;
  topMaterialName: string | null;
  n1: number;
  topCauchyB: number;
  bottomMaterialId: string | null;
  bottomMaterialName: string | null;
  n2: number;
  bottomCauchyB: number;
  incidenceDeg: number;
  /** The other inputs. */
  values: InputValues;
}

export interface ExperimentSetupState {
  type: 'lab';
  experimentId: string;
  values: InputValues;
  media: Record<string, MediumSnapshot>;
}

export interface BenchSetupState {
  type: 'lab';
  experimentId: 'bench';
  values: InputValues;
  bench: Bench;
}

export interface PrismSetupState {
  type: 'prism';
  experimentId: 'prism';
  materialId: string | null;
  materialName: string | null;
  nD: number;
  cauchyB: number;
  apexDeg: number;
  entryDeg: number;
  /** The other inputs. */
  values: InputValues;
}

/** The part of a set-up that a screen provides. */
export type SetupState =
  BoundarySetupState | ExperimentSetupState | BenchSetupState | PrismSetupState;

export interface SetupIdentity extends RecordIdentity {
  name: string;
}

export type Setup = SetupState & SetupIdentity;

export interface SequenceStep {
  /** Unique in its sequence. */
  id: number;
  name: string;
  /** Empty when the step has none. */
  caption: string;
  /** A copy, which a deletion of the saved set-up does not affect. */
  setup: SetupState;
}

export interface Sequence extends RecordIdentity {
  name: string;
  steps: SequenceStep[];
}

export interface SnellCalculation extends RecordIdentity, Partial<FieldContents> {
  formulaId: 'snell';
  n1: number | null;
  theta1: number | null;
  n2: number | null;
  theta2: number | null;
  solveFor: SnellVariableId;
  angleReference: AngleReference;
  result: number | null;
  tir: boolean;
}

interface FormulaCalculation extends RecordIdentity, CalculatorInputs {
  formulaId: Exclude<FormulaId, 'snell'>;
}

export type Calculation = SnellCalculation | FormulaCalculation;

export interface LessonProgress {
  lessonId: string;
  readAt: string;
}

export interface PracticeProgress {
  topicId: string;
  answerCount: number;
  correctCount: number;
}

/** The number of decimals of an angle in the Lab and the Prism. */
export type AnglePrecision = 1 | 2;

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Settings {
  showLaunchFact: boolean;
  precision: AnglePrecision;
  theme: ThemePreference;
  /** The fact with which the previous launch card opened. */
  openingFactId: string | null;
  /** The fact that the previous launch card showed last. */
  lastFactId: string | null;
  lastTab: TabName;
}

/** Everything that the app stores. Each property has its own storage key. */
export interface StoredData {
  customMaterials: CustomMaterial[];
  setups: Setup[];
  sequences: Sequence[];
  calculations: Calculation[];
  lessonProgress: LessonProgress[];
  practiceProgress: PracticeProgress[];
  practicals: Practical[];
  solvedChallenges: SolvedChallenge[];
  settings: Settings;
}

export type CollectionName = keyof StoredData;

export type CollectionData = StoredData[CollectionName];

/** The name of a collection that is a list of records. */
export type ListName = Exclude<CollectionName, 'settings'>;

export type ListRecord<Name extends ListName = ListName> = StoredData[Name][number];

/**
 * Why a collection did not load intact. `reset` and `repaired` follow corruption. The key of an
 * `unreadable` or `newerVersion` collection is left as it is.
 */
export type StorageProblem = 'reset' | 'repaired' | 'unreadable' | 'newerVersion';

/** A collection that loaded intact is absent or null. */
export type StorageProblems = Partial<Record<CollectionName, StorageProblem | null>>;
