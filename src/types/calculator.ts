export type FormulaId =
  | 'snell'
  | 'criticalAngle'
  | 'lightSpeed'
  | 'wavelength'
  | 'travelTime'
  | 'apparentDepth'
  | 'brewster'
  | 'minimumDeviation'
  | 'prism'
  | 'twoWavelengthRefraction'
  | 'slab'
  | 'fibre';

export type SnellVariableId = 'n1' | 'theta1' | 'n2' | 'theta2';

/** The line from which the angles of Snell's law are given. */
export type AngleReference = 'normal' | 'surface';

/** Everything that fills the Calculator's form. */
export interface CalculatorInputs {
  formulaId: FormulaId;
  /** The ID of the unknown variable, or null for a formula whose outputs are fixed. */
  solveFor: string | null;
  /** The known values by variable ID. */
  values: Record<string, number>;
  /** Selected options by choice ID, such as units. An absent choice has its default. */
  choices: Record<string, string>;
}
