import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Thumbnail } from '../../../component/canvas/Thumbnail';
import { Touchable } from '../../../component/controls/Touchable';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { AppText } from '../../../component/text/AppText';
import { Icon } from '../../../component/text/Icon';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { RADII, SPACING } from '../../../component/theme/tokens';
import type { Simulation } from '../../../types/simulation';
import { ROW_THUMBNAIL_SIZE } from '../ArtworkThumbnail';

interface RecordRowProps extends Omit<ComponentProps<typeof Touchable>, 'style'> {
  /** Null for a sequence without steps. */
  simulation: Simulation | null;
  title: string;
  /** Shown at the end of the tappable area. */
  accessory?: ReactNode;
  /** Shown after the tappable area. */
  buttons?: ReactNode;
  /** Shown under `title`. */
  children: ReactNode;
}

/** The row of a set-up, a sequence or a step. Its thumbnail is omitted at large text sizes. */
export function RecordRow({
  simulation,
  title,
  accessory,
  buttons,
  children,
  ...touchableProps
}: RecordRowProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useWindowLayout();
  const thumbnail =
    simulation === null ? (
      <View style={styles.emptyThumbnail}>
        <Icon name="playlist-plus" color="textMuted" />
      </View>
    ) : (
      <Thumbnail simulation={simulation} {...ROW_THUMBNAIL_SIZE} />
    );
  return (
    <View style={styles.row}>
      <Touchable {...touchableProps} style={styles.content}>
        {!hasLargeText && thumbnail}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {children}
        </View>
        {accessory}
      </Touchable>
      {buttons}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  emptyThumbnail: {
    ...ROW_THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
  text: { flexShrink: 1, marginRight: 'auto' },
}));
