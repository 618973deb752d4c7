import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Thumbnail } from '../../../component/canvas/Thumbnail';
import { Touchable } from '../../../component/controls/Touchable';
import { AppText } from '../../../component/text/AppText';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { RADII, SPACING } from '../../../component/theme/tokens';
import type { ExperimentEntry } from '../../../utils/experiments/experimentCatalog';

const THUMBNAIL_HEIGHT = 96;

interface ExperimentTileProps extends ExperimentEntry {
  /** The number of tiles that share a row. */
  columnCount: number;
  isSelected: boolean;
  testID: string;
  onPress(): void;
  /** Drawn in the bottom left corner of the thumbnail. */
  children?: ReactNode;
}

export function ExperimentTile({
  name,
  summary,
  simulation,
  columnCount,
  isSelected,
  testID,
  onPress,
  children,
}: ExperimentTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${name}: ${summary}`}
      aria-selected={isSelected}
      testID={testID}
      onPress={() => onPress()}
      style={[styles.tile, { width: `${100 / columnCount}%` }]}
    >
      <View style={styles.picture}>
        <Thumbnail height={THUMBNAIL_HEIGHT} simulation={simulation} />
        <View style={[styles.frame, isSelected && styles.selectedFrame]}>{children}</View>
      </View>
      <AppText variant="bodyStrong">{name}</AppText>
      <AppText variant="caption" color="textMuted">
        {summary}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: { paddingHorizontal: SPACING.xs },
  picture: { marginBottom: SPACING.xs },
  frame: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    padding: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedFrame: { borderWidth: 2.5, borderColor: colors.accent },
}));
