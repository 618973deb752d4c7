import type { GenericSchema } from 'valibot';
import type { Point, Viewport } from './geometry';
import type { Medium, MediumSnapshot } from './material';
import type { SetupState } from './records';
import type { Scene } from './scene';
import type { InputChanges, InputValues, Simulation, SimulationInputs } from './simulation';
import type { SimulationControls } from './simulationControls';
import type {
  DrawingOptions,
  Readout,
  SimulationAction,
  SimulationChart,
  SimulationNote,
  SimulationResult,
  SimulationTable,
} from './simulationResult';

/** Converts between the inputs of a simulation and the record that stores them. */
export interface SetupCodec<Inputs = SimulationInputs, State extends SetupState = SetupState> {
  schema: GenericSchema<unknown, State>;
  encode(inputs: Inputs): State;
  decode(state: State, restoreMedium: (snapshot: MediumSnapshot) => Medium): InputChanges;
}

export interface SummaryFormat {
  precision: number;
  formatMedium(medium: Medium): string;
}

interface SimulationIdentity {
  id: string;
  name: string;
  /** One line on what to try. */
  suggestion?: string;
  /** The entry in the Lab's picker. `summary` is a few words under the name. */
  tile?: { group: 'Surfaces' | 'Lenses' | 'In nature'; summary: string };
  /** Converts the values of a set-up in format version 1, where their keys or units have changed. */
  migrateVersion1Values?(values: Record<string, number>): InputValues;
}

/** The properties for which `defineSimulation` has a default. */
interface SimulationOptions<Inputs> {
  /** The screen that edits the simulation. */
  screenName: 'Lab' | 'Prism' | 'Bench';
  testIDPrefix: string;
  setupCodec: SetupCodec<Inputs>;
  /** Returns the parts of the line under a set-up's name. They must contain no answer. */
  summarizeInputs(inputs: Inputs, format: SummaryFormat): string[];
}

/** `Model` holds the traced rays, from which every other function reads its values. */
interface SimulationFunctions<Values, MediumKey extends string, Model> {
  /** The media of `inputs` have their indices at the selected wavelength. */
  traceModel(inputs: SimulationInputs<Values, MediumKey>): Model;
  buildScene(model: Model, options: DrawingOptions): Scene;
  formatReadouts(model: Model, precision: number): Readout[];
  /** Returns a sentence for screen readers, without its full stop. It must contain no answer. */
  describeQuestion(model: Model): string;
  describeOutcome(model: Model): string;
  /** By the ID of a scene's handle: the values that take it to `point`. A null leaves it. */
  handles?: Record<
    string,
    (
      point: Point,
      viewport: Viewport,
      model: Model,
    ) => { [Key in keyof Values]?: Values[Key] | null }
  >;
  createNotes?(model: Model, precision: number): SimulationNote[];
  /** Each chart and table is under the key of the tool that shows it. */
  charts?: Record<string, (model: Model, precision: number) => SimulationChart>;
  tables?: Record<string, (model: Model, precision: number) => SimulationTable>;
  createActions?(inputs: SimulationInputs<Values, MediumKey>): SimulationAction[];
}

/** The argument of `defineSimulation`. */
export interface SimulationConfig<Values, MediumKey extends string, Model>
  extends
    SimulationIdentity,
    Partial<SimulationOptions<SimulationInputs<Values, MediumKey>>>,
    Partial<SimulationControls<keyof Values & string, MediumKey>>,
    SimulationFunctions<Values, MediumKey, Model> {
  defaultInputs: InputChanges<Values, MediumKey> & {
    values: Values;
    media: Record<MediumKey, Medium>;
  };
}

/** What the screens know of a simulation. It has no `Model` type, so one screen serves all. */
export interface SimulationDefinition<Values = InputValues, MediumKey extends string = string>
  extends SimulationIdentity, SimulationOptions<SimulationInputs>, SimulationControls {
  /** False when no inputs give a note, so that no space is kept for one. */
  hasNotes: boolean;
  /** Gives each missing input its default, and limits each value to what its control accepts. */
  createSimulation(
    changes?: InputChanges<Values, MediumKey>,
  ): Simulation & { inputs: SimulationInputs<Values, MediumKey> };
  traceInputs(inputs: SimulationInputs, precision: number): SimulationResult;
}
