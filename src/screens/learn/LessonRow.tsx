import { memo, type ReactElement } from 'react';
import { Icon } from '../../component/text/Icon';
import type { LessonEntry } from '../../store/lessonSelectors';
import { ThumbnailRow } from '../shared/ThumbnailRow';

interface LessonRowProps extends LessonEntry {
  onOpen(lessonId: string): void;
}

export const LessonRow = memo(function LessonRow({
  lesson,
  isRead,
  onOpen,
}: LessonRowProps): ReactElement {
  const { id, order, title, subtitle, thumbnail } = lesson;
  return (
    <ThumbnailRow
      artwork={thumbnail}
      title={title}
      subtitle={subtitle}
      accessory={
        isRead ? (
          <Icon name="check-circle" color="success" />
        ) : (
          <Icon name="circle-outline" color="border" />
        )
      }
      aria-label={`Lesson ${order}: ${title}, ${isRead ? 'read' : 'unread'}`}
      accessibilityHint={subtitle}
      testID={`lesson-row-${id}`}
      onPress={() => onOpen(id)}
    />
  );
});
