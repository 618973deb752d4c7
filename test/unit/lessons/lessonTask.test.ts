import { lessonTaskSlice, taskStarted } from '../../../src/store/inputs/lessonTaskSlice';
import { simulationLoaded } from '../../../src/store/inputs/simulationsSlice';
import { getDefinition } from '../../../src/utils/simulations/registry/simulations';

const TASK = { lessonId: 'images', targetId: 'images', distanceFromEnd: 0 };
const STARTED_STATE = lessonTaskSlice.reducer(undefined, taskStarted(TASK));

function loadSimulation(simulationId: string): typeof STARTED_STATE {
  return lessonTaskSlice.reducer(
    STARTED_STATE,
    simulationLoaded(getDefinition(simulationId).createSimulation()),
  );
}

test('loading other inputs into the simulation of a task ends the task', () => {
  expect(loadSimulation('images').task).toBeNull();
});

test('loading another simulation keeps the task', () => {
  expect(loadSimulation('prism').task).toEqual(TASK);
});
