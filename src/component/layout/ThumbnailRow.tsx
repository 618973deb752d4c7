import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { preventUnitBreaks } from '../../utils/text/text';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { AppText } from '../text/AppText';
import { SPACING } from '../theme/tokens';

export interface ThumbnailRowProps {
  /** Omitted at large text sizes. */
  thumbnail?: ReactNode;
  title: string;
  /** The lines under `title`. */
  details: readonly string[];
  /** Shown at the end of the row. */
  accessory?: ReactNode;
  /** Shown under `details`. */
  children?: ReactNode;
}

export function ThumbnailRow({
  thumbnail,
  title,
  details,
  accessory,
  children,
}: ThumbnailRowProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <View style={styles.row}>
      {!hasLargeText && thumbnail}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {details.map((detail, index) => (
          <AppText key={index} variant="footnote" color="textMuted">
            {preventUnitBreaks(detail)}
          </AppText>
        ))}
        {children}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  text: { flexShrink: 1, marginRight: 'auto' },
});
