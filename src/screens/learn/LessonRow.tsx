import { memo, type ReactElement } from 'react';
import { Touchable } from '../../component/controls/Touchable';
import { ThumbnailRow } from '../../component/layout/ThumbnailRow';
import { Icon } from '../../component/text/Icon';
import type { LessonEntry } from '../../store/lessonSelectors';
import { ArtworkThumbnail, ROW_THUMBNAIL_SIZE } from '../shared/ArtworkThumbnail';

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
    <Touchable
      aria-label={`Lesson ${order}: ${title}, ${isRead ? 'read' : 'unread'}`}
      accessibilityHint={subtitle}
      testID={`lesson-row-${id}`}
      onPress={() => onOpen(id)}
    >
      <ThumbnailRow
        thumbnail={<ArtworkThumbnail artwork={thumbnail} {...ROW_THUMBNAIL_SIZE} />}
        title={title}
        details={[subtitle]}
        accessory={
          <Icon
            name={isRead ? 'check-circle' : 'circle-outline'}
            color={isRead ? 'success' : 'border'}
          />
        }
      />
    </Touchable>
  );
});
