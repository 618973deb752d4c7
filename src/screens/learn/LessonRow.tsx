import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../component/controls/Touchable';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { AppText } from '../../component/text/AppText';
import { Icon } from '../../component/text/Icon';
import { SPACING } from '../../component/theme/tokens';
import type { LessonEntry } from '../../store/lessonSelectors';
import { PresetThumbnail, ROW_THUMBNAIL_SIZE } from '../shared/PresetThumbnail';

interface LessonRowProps extends LessonEntry {
  onOpen(lessonId: string): void;
}

export const LessonRow = memo(function LessonRow({
  lesson,
  isRead,
  onOpen,
}: LessonRowProps): ReactElement {
  const { id, order, title, subtitle, thumbnail } = lesson;
  const { hasLargeText } = useWindowLayout();
  return (
    <Touchable
      aria-label={`Lesson ${order}: ${title}, ${isRead ? 'read' : 'unread'}`}
      accessibilityHint={subtitle}
      testID={`lesson-row-${id}`}
      onPress={() => onOpen(id)}
      style={styles.row}
    >
      {!hasLargeText && <PresetThumbnail preset={thumbnail} {...ROW_THUMBNAIL_SIZE} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="footnote" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      {isRead ? (
        <Icon name="check-circle" color="success" />
      ) : (
        <Icon name="circle-outline" color="border" />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
