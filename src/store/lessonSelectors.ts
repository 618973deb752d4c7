import { createSelector } from '@reduxjs/toolkit';
import { LESSONS } from '../api/lessons';
import type { Lesson } from '../types/lesson';
import { selectLessonProgress } from './records/lessonProgressSlice';

export interface LessonEntry {
  lesson: Lesson;
  isRead: boolean;
}

/** Returns the lessons in reading order. */
export function getLessons(): readonly Lesson[] {
  return LESSONS;
}

export function getLesson(lessonId: string): Lesson {
  const lesson = LESSONS.find(({ id }) => id === lessonId);
  if (lesson === undefined) {
    throw new Error(`Unknown lessonId "${lessonId}"`);
  }
  return lesson;
}

export const selectLessonEntries = createSelector(
  [selectLessonProgress],
  (progress): LessonEntry[] =>
    LESSONS.map(lesson => ({
      lesson,
      isRead: progress.some(({ lessonId }) => lessonId === lesson.id),
    })),
);
