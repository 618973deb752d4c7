import type { CalculatorInputs } from './calculator';
import type { ChartData } from './chart';
import type { Point, Viewport } from './geometry';
import type { Scene, SceneTone } from './scene';
import type { InputChanges, Simulation, SimulationInputs } from './simulation';
import type { ToolControl } from './simulationControls';

export interface Readout {
  /** The test ID of the value, after the simulation's prefix. */
  id: string;
  label: string;
  value: string;
  /** Shown after `value` in smaller text. Only for a readout with a `mediumKey`. */
  unit?: string;
  tone: SceneTone;
  /** `#RRGGBB`. */
  dotColor?: string;
  /** A readout is an answer, which can be hidden, unless this is true. */
  isGiven?: boolean;
  /** Shows `value` alone, in a row of chips. */
  isChip?: boolean;
  /** Lists the readout under that medium's picker, named by `symbol` if it has one. */
  mediumKey?: string;
  symbol?: string;
  /** Presentation mode leaves out the readouts of a medium, unless this is true. */
  isPrimary?: boolean;
  /** A notable value of a slider. The slider marks it, and a tap on the readout sets it exactly. */
  target?: { key: string; value: number };
}

export interface SimulationNote {
  message: string;
  tone: 'info' | 'warning';
  /** A note is an answer, which can be hidden, unless this is true. */
  isGiven?: boolean;
}

/** A button that changes the inputs, or opens them on another screen. */
export type SimulationAction = Pick<ToolControl, 'label' | 'icon'> &
  ({ changes: InputChanges } | { calculatorInputs: CalculatorInputs } | { simulation: Simulation });

export interface SimulationChart {
  title: string;
  /** The value at `marker`. */
  detail: string;
  caption?: string;
  /** A sentence for screen readers. */
  description: string;
  /** `createData` is called again only when this changes. */
  dataKey: string;
  createData(): ChartData;
  marker: Point | null;
  action?: SimulationAction;
}

export interface SimulationTable {
  title: string;
  caption: string;
  columnNames: readonly string[];
  /** `outcome` spans the columns for which a row has no cell. */
  rows: { name: string; detail: string; dotColor: string; cells: string[]; outcome?: string }[];
}

export interface CanvasOptions {
  viewport: Viewport;
  /** False for a figure or a thumbnail, whose light starts at the edge of the canvas. */
  hasHandle: boolean;
}

export interface DrawingOptions extends CanvasOptions {
  /** The number of decimals of the angle labels. */
  precision: number;
}

/** Every view of one trace, without the answers that the inputs hide. */
export interface SimulationResult {
  inputs: SimulationInputs;
  /** The media of `inputs`, with their indices at the selected wavelength. */
  tracedMedia: SimulationInputs['media'];
  readouts: Readout[];
  notes: SimulationNote[];
  charts: SimulationChart[];
  tables: SimulationTable[];
  /** Returns the buttons of the protractor and the waves. */
  listInstrumentActions(): SimulationAction[];
  listActions(): SimulationAction[];
  /** Returns a sentence for screen readers. */
  describeScene(): string;
  buildScene(viewport: Viewport, hasHandle: boolean): Scene;
  /** Returns the changes that take the handle `handleId` to `point`, or null to leave it. */
  dragHandle(handleId: string, point: Point, viewport: Viewport): InputChanges | null;
}
