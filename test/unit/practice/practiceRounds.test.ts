import type { UnknownAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  answerChanged,
  attemptMade,
  nextProblemRequested,
  practiceRoundsSlice,
  roundOpened,
} from '../../../src/store/inputs/practiceRoundsSlice';
import type { PracticeState } from '../../../src/types/practiceRound';
import { practiceStateSchema } from '../../../src/utils/practice/practiceStateSchema';

const OPEN_SNELL = roundOpened({ topicId: 'snell', seed: 1 });
const MISS_INDEX = attemptMade({ templateId: 'snell/index', result: 'wrong' });
const SOLVE_INDEX = attemptMade({ templateId: 'snell/index', result: 'correct' });

function reduceActions(...actions: UnknownAction[]): PracticeState {
  return actions.reduce(practiceRoundsSlice.reducer, practiceRoundsSlice.getInitialState());
}

test('a template stays missed when it is corrected at a later attempt', () => {
  expect(reduceActions(OPEN_SNELL, MISS_INDEX, SOLVE_INDEX).missedTemplateIds).toEqual([
    'snell/index',
  ]);
});

test('a template is no longer missed once it is correct at a first attempt', () => {
  const state = reduceActions(
    OPEN_SNELL,
    MISS_INDEX,
    SOLVE_INDEX,
    nextProblemRequested(),
    SOLVE_INDEX,
  );

  expect(state.missedTemplateIds).toEqual([]);
});

test('the latest mistake comes first, and a revealed solution counts as one', () => {
  const reveal = attemptMade({ templateId: 'snell/incidence', result: 'revealed' });
  const state = reduceActions(OPEN_SNELL, MISS_INDEX, SOLVE_INDEX, nextProblemRequested(), reveal);

  expect(state.missedTemplateIds).toEqual(['snell/incidence', 'snell/index']);
});

test('a second request for the next problem does not skip an open one', () => {
  const state = reduceActions(
    OPEN_SNELL,
    SOLVE_INDEX,
    nextProblemRequested(),
    nextProblemRequested(),
  );

  expect(state.rounds[0]?.currentIndex).toBe(1);
});

test('a round of another seed does not replace an unfinished round of its topic', () => {
  const openOther = roundOpened({ topicId: 'snell', seed: 2 });
  const state = reduceActions(OPEN_SNELL, answerChanged({ text: '19' }), openOther, OPEN_SNELL);

  expect(state.rounds[0]?.responses[0]?.answer).toEqual({ text: '19' });
});

describe('restored state', () => {
  const openReview = roundOpened({
    topicId: 'review',
    seed: 3,
    reviewTemplateIds: ['snell/index'],
  });
  const answer = {
    text: '4/3',
    optionIndex: 2,
    rayDeg: -120,
    image: { distanceCm: -9, heightCm: 2 },
  };
  const state = reduceActions(OPEN_SNELL, MISS_INDEX, openReview, answerChanged(answer));

  test('keeps every field', () => {
    expect(v.parse(practiceStateSchema, state)).toEqual(state);
  });

  test.each([
    { generatorVersion: 0 },
    { currentIndex: 6 },
    { responses: [] },
    { definition: { topicId: 'holograms', seed: 1 } },
    { definition: { topicId: 'snell', seed: 1e30 } },
    { definition: { topicId: 'review', seed: 1, reviewTemplateIds: [] } },
  ])('drops only the round with %j', invalidFields => {
    const rounds = [{ ...state.rounds[0], ...invalidFields }, state.rounds[1]];

    expect(v.parse(practiceStateSchema, { ...state, rounds }).rounds).toEqual([state.rounds[1]]);
  });

  test('drops a missed template that no longer exists', () => {
    const missedTemplateIds = ['snell/removed', 'snell/index'];

    expect(
      v.parse(practiceStateSchema, { rounds: [], missedTemplateIds }).missedTemplateIds,
    ).toEqual(['snell/index']);
  });
});
