import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { Touchable } from '../../component/controls/Touchable';
import { Card } from '../../component/layout/Card';
import { AppText } from '../../component/text/AppText';
import { Icon } from '../../component/text/Icon';
import { SPACING } from '../../component/theme/tokens';
import type { Lesson } from '../../types/lesson';
import { useAppNavigation } from '../shared/useAppNavigation';
import { ArtworkThumbnail, ROW_THUMBNAIL_SIZE } from '../shared/ArtworkThumbnail';

interface NextLessonLinkProps {
  lesson: Lesson | undefined;
  /** Called before the current lesson closes. */
  onLeave(): void;
}

/** Leads to `lesson`, or back to the list when no lesson follows. */
export function NextLessonLink({ lesson, onLeave }: NextLessonLinkProps): ReactElement {
  const navigation = useAppNavigation();

  function leaveLesson(): void {
    onLeave();
    if (lesson === undefined) {
      navigation.goBack();
    } else {
      navigation.replace('Lesson', { lessonId: lesson.id });
    }
  }

  if (lesson === undefined) {
    return <Button label="Back to all lessons" variant="secondary" onPress={leaveLesson} />;
  }
  return (
    <Touchable aria-label={`Next lesson: ${lesson.title}`} onPress={leaveLesson}>
      <Card style={styles.card}>
        <ArtworkThumbnail artwork={lesson.thumbnail} {...ROW_THUMBNAIL_SIZE} />
        <View style={styles.text}>
          <AppText variant="caption" color="textMuted">
            Next lesson
          </AppText>
          <AppText variant="heading">{lesson.title}</AppText>
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
