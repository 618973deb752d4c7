import type { ReactElement } from 'react';
import { Button } from '../../component/controls/Button';
import { Touchable } from '../../component/controls/Touchable';
import { RowCard } from '../../component/layout/RowList';
import { ThumbnailRow } from '../../component/layout/ThumbnailRow';
import { Icon } from '../../component/text/Icon';
import type { Lesson } from '../../types/lesson';
import { ArtworkThumbnail, ROW_THUMBNAIL_SIZE } from '../shared/ArtworkThumbnail';
import { useAppNavigation } from '../shared/useAppNavigation';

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
      <RowCard>
        <ThumbnailRow
          thumbnail={<ArtworkThumbnail artwork={lesson.thumbnail} {...ROW_THUMBNAIL_SIZE} />}
          title="Next lesson"
          details={[lesson.title]}
          accessory={<Icon name="chevron-right" color="textMuted" size={20} />}
        />
      </RowCard>
    </Touchable>
  );
}
