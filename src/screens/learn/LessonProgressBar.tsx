import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { RADII, SPACING } from '../../component/theme/tokens';
import type { LessonEntry } from '../../store/lessonSelectors';

/** One segment per lesson. It is decorative: the heading above it states the count. */
export function LessonProgressBar({ entries }: { entries: readonly LessonEntry[] }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {entries.map(({ lesson, isRead }) => (
        <View key={lesson.id} style={[styles.segment, isRead && styles.readSegment]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  readSegment: { backgroundColor: colors.success },
}));
