import { useAppStore } from '../../store/hooks';
import { lessonRead, selectLessonProgress } from '../../store/records/lessonProgressSlice';
import { useDependencies } from '../shared/DependenciesContext';

/** Returns a function that marks the lesson as read. */
export function useMarkLessonRead(lessonId: string): () => void {
  const store = useAppStore();
  const { getCurrentDate } = useDependencies();
  return () => {
    // Every scroll event near the end calls this, and only the first should dispatch.
    const progress = selectLessonProgress(store.getState());
    if (!progress.some(record => record.lessonId === lessonId)) {
      store.dispatch(lessonRead({ lessonId, readAt: getCurrentDate().toISOString() }));
    }
  };
}
