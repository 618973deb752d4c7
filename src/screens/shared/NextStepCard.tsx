import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../component/controls/Touchable';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { AppText } from '../../component/text/AppText';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { RADII, SPACING } from '../../component/theme/tokens';
import type { Artwork } from '../../types/lesson';
import { ArtworkThumbnail } from './ArtworkThumbnail';

const ARTWORK_SIZE = { height: 140 };
/** In a short window the artwork is beside the text. */
const SIDE_ARTWORK_SIZE = { width: 180, height: 104 };

interface NextStepCardProps {
  artwork: Artwork;
  overline: string;
  title: string;
  actionLabel: string;
  testID?: string;
  onPress(): void;
}

/** The whole card is one button. */
export function NextStepCard({
  artwork,
  overline,
  title,
  actionLabel,
  testID,
  onPress,
}: NextStepCardProps): ReactElement {
  const styles = useStyles();
  const { isShort, hasLargeText } = useWindowLayout();
  const isHorizontal = isShort && !hasLargeText;
  const artworkSize = isHorizontal ? SIDE_ARTWORK_SIZE : ARTWORK_SIZE;
  return (
    <Touchable
      aria-label={`${overline.replaceAll(' ·', ',')}. ${title}. ${actionLabel}`}
      testID={testID}
      onPress={onPress}
    >
      <Card padding="none" style={isHorizontal && styles.row}>
        <ArtworkThumbnail artwork={artwork} isRounded={false} {...artworkSize} />
        <View style={[styles.content, !hasLargeText && styles.row]}>
          <View style={!hasLargeText && styles.text}>
            <AppText variant="caption" color="textMuted">
              {overline}
            </AppText>
            <AppText variant="title">{title}</AppText>
          </View>
          <View style={styles.action}>
            <AppText variant="footnoteStrong" color="onAccent">
              {actionLabel}
            </AppText>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flexGrow: 1, flexShrink: 1, gap: SPACING.sm, padding: SPACING.md },
  text: { flex: 1 },
  action: {
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
