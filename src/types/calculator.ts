import type { Medium } from './material';

export type FormulaId =
  | 'snell'
  | 'relativeIndex'
  | 'waveSpeeds'
  | 'slab'
  | 'criticalAngle'
  | 'escapeCircle'
  | 'fibre'
  | 'brewster'
  | 'lightSpeed'
  | 'wavelength'
  | 'frequency'
  | 'travelTime'
  | 'apparentDepth'
  | 'layeredDepth'
  | 'prism'
  | 'minimumDeviation'
  | 'thinPrism'
  | 'twoWavelengthRefraction'
  | 'thinLens'
  | 'magnification'
  | 'lensAndScreen'
  | 'lensPower'
  | 'lensPair'
  | 'lensmaker'
  | 'curvedSurface';

export type SnellVariableId = 'n1' | 'theta1' | 'n2' | 'theta2';

/** The line from which the angles of Snell's law are given. */
export type AngleReference = 'normal' | 'surface';

/** Selected option IDs by choice ID, such as units. An absent choice has its default. */
export type Choices = Readonly<Record<string, string>>;

/** Decides which quantities are given and which are computed. */
export interface ProblemSetting {
  formulaId: FormulaId;
  /** The ID of the unknown variable, or null for a formula whose outputs are fixed. */
  solveFor: string | null;
  choices: Choices;
}

/** How the known values were entered, by variable ID. */
export interface FieldContents {
  texts: Record<string, string>;
  /** The material that an index was filled from. */
  media: Record<string, Medium>;
}

/** A problem as numbers. */
export interface CalculatorInputs extends ProblemSetting, Partial<FieldContents> {
  /** The known values by variable ID. */
  values: Record<string, number>;
}

/**
 * A problem as the user typed it. An untouched field has no text. A field that is not displayed
 * keeps its text only until another field is edited.
 */
export type FormValues = ProblemSetting & FieldContents;

export interface CalculatorState {
  formulaId: FormulaId;
  /** What was last typed for each formula. */
  forms: Partial<Record<FormulaId, FormValues>>;
  /** The user's last selection of each choice that `isRemembered`. */
  rememberedChoices: Choices;
  /** Increases whenever anything but an edit replaces the displayed form. */
  loadCount: number;
}
