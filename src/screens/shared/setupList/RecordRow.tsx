import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Thumbnail } from '../../../component/canvas/Thumbnail';
import { Touchable } from '../../../component/controls/Touchable';
import { ThumbnailRow, type ThumbnailRowProps } from '../../../component/layout/ThumbnailRow';
import { Icon } from '../../../component/text/Icon';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { RADII, SPACING } from '../../../component/theme/tokens';
import type { Simulation } from '../../../types/simulation';
import { ROW_THUMBNAIL_SIZE } from '../ArtworkThumbnail';

interface RecordRowProps
  extends
    Omit<ComponentProps<typeof Touchable>, 'style' | 'children'>,
    Omit<ThumbnailRowProps, 'thumbnail'> {
  /** Null for a sequence without steps. */
  simulation: Simulation | null;
  /** Shown after the tappable area. */
  buttons?: ReactNode;
}

/** The row of a set-up, a sequence or a step. */
export function RecordRow({
  simulation,
  title,
  details,
  accessory,
  buttons,
  children,
  ...touchableProps
}: RecordRowProps): ReactElement {
  const styles = useStyles();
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
        <ThumbnailRow thumbnail={thumbnail} title={title} details={details} accessory={accessory}>
          {children}
        </ThumbnailRow>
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
  content: { flex: 1 },
  emptyThumbnail: {
    ...ROW_THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
