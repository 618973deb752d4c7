import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../component/controls/Touchable';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import type { Artwork } from '../../types/lesson';
import { ArtworkThumbnail, ROW_THUMBNAIL_SIZE } from './ArtworkThumbnail';

interface ThumbnailRowProps extends Omit<ComponentProps<typeof Touchable>, 'style'> {
  artwork: Artwork;
  title: string;
  subtitle: string;
  /** Shown at the end of the row. */
  accessory: ReactNode;
  /** Shown under `subtitle`. */
  children?: ReactNode;
}

/** A tappable row with a drawing of `artwork`, which is omitted at large text sizes. */
export function ThumbnailRow({
  artwork,
  title,
  subtitle,
  accessory,
  children,
  ...touchableProps
}: ThumbnailRowProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {!hasLargeText && <ArtworkThumbnail artwork={artwork} {...ROW_THUMBNAIL_SIZE} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="footnote" color="textMuted">
          {subtitle}
        </AppText>
        {children}
      </View>
      {accessory}
    </Touchable>
  );
}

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
