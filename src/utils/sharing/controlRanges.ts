import type { SetupState } from '../../types/records';
import type { SharedRecords } from '../../types/sharing';
import { decodeSetup } from '../records/setupState';
import { ANSWER_MODE_CHOICE } from '../simulations/definition/answers';
import { isControlActive } from '../simulations/definition/inputs';
import { getDefinition } from '../simulations/registry/simulations';

function hasAcceptedValues(setup: SetupState): boolean {
  const { sliders, choices, tools, createSimulation } = getDefinition(setup.experimentId);
  const { values = {} } = decodeSetup(setup, new Map());
  const acceptedValues = createSimulation({ values }).inputs.values;
  return [...sliders, ...choices, ...tools, ANSWER_MODE_CHOICE]
    .filter(control => isControlActive(control, acceptedValues))
    .every(({ key }) => values[key] === undefined || values[key] === acceptedValues[key]);
}

/** Whether every set-up and step in `records` loads without a value being clamped or replaced. */
export function isWithinControlRanges({ setups = [], sequences = [] }: SharedRecords): boolean {
  const stepSetups = sequences.flatMap(({ steps }) => steps.map(step => step.setup));
  return [...setups, ...stepSetups].every(hasAcceptedValues);
}
