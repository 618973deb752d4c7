import { useAppStore } from '../../store/hooks';
import { lessonRead, selectLessonProgress } from '../../store/records/lessonProgressSlice';
import { useDependencies } from '../shared/DependenciesContext';

/** Returns a function that marks the lesson as read. It does nothing for a lesson already read. */
export function useMarkLessonRead(lessonId: string): () => void {
  const store = useAppStore();
  const { getCurrentDate } = useDependencies();
  return () => {
    const progress = selectLessonProgress(store.getState());
    if (!progress.some(record => record.lessonId === lessonId)) {
      store.dispatch(lessonRead({ lessonId, readAt: getCurrentDate().toISOString() }));
    }
  };
}
