import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Simulation } from '../../types/simulation';
import { Thumbnail } from '../canvas/Thumbnail';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII, SPACING } from '../theme/tokens';

const THUMBNAIL_HEIGHT = 96;

interface SimulationTileProps {
  name: string;
  summary: string;
  simulation: Simulation;
  /** Drawn in the bottom left corner of the thumbnail. */
  icon?: IconName;
  /** The number of tiles that share a row. */
  columnCount: number;
  isSelected: boolean;
  testID: string;
  onPress(): void;
}

export function SimulationTile({
  name,
  summary,
  simulation,
  icon,
  columnCount,
  isSelected,
  testID,
  onPress,
}: SimulationTileProps): ReactElement {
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
        <View style={[styles.frame, isSelected && styles.selectedFrame]}>
          {icon !== undefined && <Icon name={icon} color="accent" size={26} />}
        </View>
      </View>
      <AppText variant="bodyStrong">{name}</AppText>
      <AppText variant="caption" color="textMuted">
        {summary}
      </AppText>
    </Touchable>
  );
}

export function TileGrid({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText variant="footnoteStrong" color="textMuted" role="heading">
          {title}
        </AppText>
      )}
      <View style={styles.grid}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { gap: SPACING.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.xs,
  },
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
