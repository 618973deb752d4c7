import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppList } from '../../component/layout/AppList';
import { Divider } from '../../component/layout/Divider';
import { SectionHeading } from '../../component/text/SectionHeading';
import { SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../store/hooks';
import { selectLessonEntries } from '../../store/lessonSelectors';
import { SPECTRUM_ARTWORK } from '../../utils/lessons/facts/artwork';
import { estimateReadingMinutes } from '../../utils/lessons/lessonText';
import { NextStepCard } from '../shared/NextStepCard';
import { StorageStatusCard } from '../shared/storage/StorageStatusCard';
import { useAppNavigation } from '../shared/useAppNavigation';
import { LessonRow } from './LessonRow';

export function LessonsSection({ onPractice }: { onPractice(): void }): ReactElement {
  const navigation = useAppNavigation();
  const entries = useAppSelector(selectLessonEntries);
  const readCount = entries.filter(entry => entry.isRead).length;
  const nextLesson = entries.find(entry => !entry.isRead)?.lesson;
  const openLesson = useCallback(
    (lessonId: string) => navigation.navigate('Lesson', { lessonId }),
    [navigation],
  );

  const header = (
    <View style={styles.header}>
      <StorageStatusCard collectionName="lessonProgress" />
      {nextLesson === undefined ? (
        <NextStepCard
          artwork={SPECTRUM_ARTWORK}
          overline="You have read every lesson"
          title="Put it to the test"
          actionLabel="Practise"
          onPress={onPractice}
        />
      ) : (
        <NextStepCard
          artwork={nextLesson.thumbnail}
          overline={`Up next · Lesson ${nextLesson.order} · ${estimateReadingMinutes(nextLesson.body)} min`}
          title={nextLesson.title}
          actionLabel="Read"
          onPress={() => openLesson(nextLesson.id)}
        />
      )}
      <SectionHeading title="All lessons" detail={`${readCount} of ${entries.length} read`} />
    </View>
  );

  return (
    <AppList
      data={entries}
      keyExtractor={({ lesson }) => lesson.id}
      renderItem={({ item }) => <LessonRow {...item} onOpen={openLesson} />}
      ListHeaderComponent={header}
      ItemSeparatorComponent={Divider}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
