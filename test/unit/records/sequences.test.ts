import type { UnknownAction } from '@reduxjs/toolkit';
import { commitChange } from '../../../src/store/persistence/persistenceThunks';
import {
  sequenceSaved,
  sequencesSlice,
  stepMoved,
  stepRemoved,
  stepsAdded,
} from '../../../src/store/records/sequencesSlice';
import { setupDeleted, setupSaved } from '../../../src/store/records/setupsSlice';
import type { Sequence, SequenceStep } from '../../../src/types/records';
import { hideSequenceAnswers } from '../../../src/utils/records/sequences';
import { setSetupAnswerMode } from '../../../src/utils/records/setupState';
import { createLink } from '../../../src/utils/sharing/createLinks';
import { decodeLink } from '../../../src/utils/sharing/decodeLink';
import { createHydratedStore, restartStore } from '../../support/hydratedStore';
import { createMemoryStorage } from '../../support/memoryStorage';
import { createSequence, createSetup } from '../../support/recordFactories';

const SETUP = createSetup({ name: 'D' });
const SEQUENCE = createSequence(['A', 'B', 'C'].map(name => createSetup({ name })));
const { id } = SEQUENCE;

function reduceSteps(...actions: UnknownAction[]): SequenceStep[] {
  return actions.reduce(sequencesSlice.reducer, [SEQUENCE])[0]!.steps;
}

function joinNames(steps: SequenceStep[]): string {
  return steps.map(step => step.name).join('');
}

function decodeSequence(sequence: Sequence): ReturnType<typeof decodeLink> {
  return decodeLink(createLink({ sequences: [sequence] }) ?? '');
}

test('a set-up can be added twice', () => {
  expect(joinNames(reduceSteps(stepsAdded({ id, setups: [SETUP, SETUP] })))).toBe('ABCDD');
});

test('a step that is added after a removal has its own ID', () => {
  const steps = reduceSteps(stepRemoved({ id, stepId: 1 }), stepsAdded({ id, setups: [SETUP] }));

  expect(new Set(steps.map(step => step.id)).size).toBe(3);
});

test('a sequence holds no more than 20 steps', () => {
  expect(reduceSteps(stepsAdded({ id, setups: Array(30).fill(SETUP) }))).toHaveLength(20);
});

test.each([
  [1, 1, 'BAC'],
  [3, 1, 'ACB'],
  [3, 0, 'CAB'],
])('moving step %d to the index %d gives %s', (stepId, toIndex, expectedNames) => {
  expect(joinNames(reduceSteps(stepMoved({ id, stepId, toIndex })))).toBe(expectedNames);
});

test('a step is kept when its set-up is deleted', async () => {
  const storage = createMemoryStorage();
  const store = await createHydratedStore(storage);
  store.dispatch(setupSaved(SETUP));
  store.dispatch(sequenceSaved(createSequence([SETUP])));

  await store.dispatch(commitChange(setupDeleted(SETUP.id)));

  expect((await restartStore(store, storage)).getState()).toMatchObject({
    setups: [],
    sequences: [{ steps: [{ name: 'D', setup: { n2: 1.333, incidenceDeg: 30 } }] }],
  });
});

test('hiding the answers of a sequence keeps the stricter mode of a step', () => {
  const sequence = createSequence([SETUP, setSetupAnswerMode(SETUP, 'question')]);

  const { steps } = hideSequenceAnswers(sequence, 'rays');

  expect(steps.map(step => step.setup.values.answerMode)).toEqual(['rays', 'question']);
});

test('a link carries a caption of 120 emoji', () => {
  const sequence = createSequence([SETUP], ['🌈'.repeat(120)]);

  expect(decodeSequence(sequence)).toMatchObject({ records: { sequences: [sequence] } });
});

test.each([
  ['21 steps', createSequence(Array(21).fill(SETUP))],
  ['a caption of 121 characters', createSequence([SETUP], ['x'.repeat(121)])],
  ['a caption with a line break', createSequence([SETUP], ['a\nb'])],
  ['a step without a name', createSequence([createSetup({ name: '' })])],
  ['two steps with one ID', { ...SEQUENCE, steps: [...SEQUENCE.steps, ...SEQUENCE.steps] }],
])('a link with %s is rejected', (_description, sequence) => {
  expect(decodeSequence(sequence)).toEqual({ kind: 'invalid', problem: 'invalidContent' });
});
