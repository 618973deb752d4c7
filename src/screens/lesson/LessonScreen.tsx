import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { Screen } from '../../component/layout/Screen';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import { getLesson, getLessons } from '../../store/lessonSelectors';
import { splitSections } from '../../utils/lessons/lessonText';
import { ArtworkThumbnail } from '../shared/ArtworkThumbnail';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { FollowUpCard } from './FollowUpCard';
import { LessonSectionView } from './LessonSectionView';
import { NextLessonLink } from './NextLessonLink';
import { TryItSection } from './TryItSection';
import { useIsTransitionOver } from './useIsTransitionOver';
import { useLessonScroll } from './useLessonScroll';
import { useMarkLessonRead } from './useMarkLessonRead';

const ARTWORK_HEIGHT = 140;
/** These sections fill a phone's screen. The others are mounted after the screen has opened. */
const INITIAL_SECTION_COUNT = 2;

export function LessonScreen({ route, navigation }: RootScreenProps<'Lesson'>): ReactElement {
  const { isShort } = useWindowLayout();
  const lessons = getLessons();
  const { lessonId, distanceFromEnd } = route.params;
  const lesson = getLesson(lessonId);
  const { order, title, thumbnail, body } = lesson;
  const isComplete = useIsTransitionOver() || distanceFromEnd !== undefined;
  const sections = splitSections(body).slice(0, isComplete ? undefined : INITIAL_SECTION_COUNT);
  const markLessonRead = useMarkLessonRead(lessonId);
  const { scrollProps, getDistanceFromEnd } = useLessonScroll(
    distanceFromEnd,
    isComplete ? markLessonRead : undefined,
  );

  return (
    <Screen
      title={`Lesson ${order} of ${lessons.length}`}
      hasReadableWidth
      onBack={navigation.goBack}
    >
      <ScrollPage {...scrollProps} testID="lesson-page" contentContainerStyle={styles.content}>
        <View style={styles.header}>
          {!isShort && (
            <Card padding="none">
              <ArtworkThumbnail artwork={thumbnail} height={ARTWORK_HEIGHT} isRounded={false} />
            </Card>
          )}
          <AppText variant="titleLarge" role="heading">
            {title}
          </AppText>
        </View>
        {sections.map(section => (
          <LessonSectionView key={section.title} {...section} />
        ))}
        {isComplete && (
          <>
            <TryItSection
              lesson={lesson}
              getReturnParams={() => ({ ...route.params, distanceFromEnd: getDistanceFromEnd() })}
            />
            <FollowUpCard lesson={lesson} />
            <NextLessonLink
              lesson={lessons.find(next => next.order === order + 1)}
              onLeave={markLessonRead}
            />
          </>
        )}
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.lg, marginBottom: -SPACING.md },
});
