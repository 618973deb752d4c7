import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LessonProgress } from '../../types/records';
import { INITIAL_DATA } from '../../utils/records/collections';

export const lessonProgressSlice = createSlice({
  name: 'lessonProgress',
  initialState: INITIAL_DATA.lessonProgress,
  reducers: {
    /** A lesson that is read again keeps its first `readAt`. */
    lessonRead(state, { payload }: PayloadAction<LessonProgress>) {
      if (state.every(entry => entry.lessonId !== payload.lessonId)) {
        state.push(payload);
      }
    },
  },
  selectors: {
    selectLessonProgress: state => state,
  },
});

export const { lessonRead } = lessonProgressSlice.actions;
export const { selectLessonProgress } = lessonProgressSlice.selectors;
