import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { INITIAL_DATA } from '../../utils/records/collections';

export const practiceProgressSlice = createSlice({
  name: 'practiceProgress',
  initialState: INITIAL_DATA.practiceProgress,
  reducers: {
    practiceAnswered(state, { payload }: PayloadAction<{ topicId: string; isCorrect: boolean }>) {
      const correctCount = payload.isCorrect ? 1 : 0;
      const progress = state.find(entry => entry.topicId === payload.topicId);
      if (progress === undefined) {
        state.push({ topicId: payload.topicId, answerCount: 1, correctCount });
      } else {
        progress.answerCount += 1;
        progress.correctCount += correctCount;
      }
    },
  },
  selectors: {
    selectPracticeProgress: state => state,
  },
});

export const { practiceAnswered } = practiceProgressSlice.actions;
export const { selectPracticeProgress } = practiceProgressSlice.selectors;
