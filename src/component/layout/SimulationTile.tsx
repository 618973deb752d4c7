import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Simulation } from '../../types/simulation';
import { Thumbnail } from '../canvas/Thumbnail';
import { Touchable } from '../controls/Touchable';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII, SPACING } from '../theme/tokens';

const THUMBNAIL_HEIGHT = 80;
const PROMINENT_HEIGHT = 120;

interface SimulationTileProps {
  name: string;
  summary: string;
  simulation: Simulation;
  /** Drawn in the top right corner of the thumbnail. */
  icon?: IconName;
  /** Makes the thumbnail taller. */
  isProminent?: boolean;
  isSelected: boolean;
  testID: string;
  onPress(): void;
}

export function SimulationTile({
  name,
  summary,
  simulation,
  icon,
  isProminent,
  isSelected,
  testID,
  onPress,
}: SimulationTileProps): ReactElement {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  return (
    <Touchable
      aria-label={`${name}: ${summary}`}
      aria-selected={isSelected}
      testID={testID}
      onPress={onPress}
    >
      <View style={styles.picture}>
        <Thumbnail
          height={isProminent && !isShort ? PROMINENT_HEIGHT : THUMBNAIL_HEIGHT}
          simulation={simulation}
        />
        <View style={[styles.frame, isSelected && styles.selectedFrame]}>
          {icon !== undefined && <Icon name={icon} color="accent" size={20} />}
        </View>
      </View>
      <AppText variant="bodyStrong">{name}</AppText>
      <AppText variant="caption" color="textMuted">
        {summary}
      </AppText>
    </Touchable>
  );
}

/** A group of tiles, in as many columns as fill every row. */
export function TileGrid({
  title,
  children,
}: {
  title?: string;
  children: ReactElement[];
}): ReactElement {
  const styles = useStyles();
  const { isWide, isNarrow } = useWindowLayout();
  const columnCounts = isNarrow ? [2] : [isWide ? 4 : 2, 3];
  const columnCount =
    columnCounts.find(count => children.length % count === 0) ?? Math.min(2, children.length);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText variant="footnoteStrong" color="textMuted" role="heading">
          {title}
        </AppText>
      )}
      <View style={styles.grid}>
        {children.map(tile => (
          <View key={tile.key} style={[styles.tile, { width: `${100 / columnCount}%` }]}>
            {tile}
          </View>
        ))}
      </View>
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
  tile: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  picture: { marginBottom: SPACING.xs },
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedFrame: { borderWidth: 2.5, borderColor: colors.accent },
}));
