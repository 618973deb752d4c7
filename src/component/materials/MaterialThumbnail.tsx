import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MediumTint } from '../../types/scene';
import { applyOpacity } from '../../utils/math/colors';
import { AIR_INDEX, refractRay } from '../../utils/optics/snell';
import { CANVAS_COLORS, getCategoryColor } from '../theme/colors';
import { RADII } from '../theme/tokens';

const SIZE = 44;
const RAY_WIDTH = 2;
const INCIDENCE_DEG = 60;
const MEDIUM_OPACITY = 0.34;

/**
 * A ray that enters the medium from air. A search keystroke redraws every visible row, so this is
 * three plain views, which cost far less than the scene and the `Svg` of a `Thumbnail`.
 */
export const MaterialThumbnail = memo(function MaterialThumbnail({
  category,
  refractiveIndex,
}: MediumTint): ReactElement {
  const backgroundColor = applyOpacity(getCategoryColor(category), MEDIUM_OPACITY);
  const refraction = refractRay(AIR_INDEX, refractiveIndex, INCIDENCE_DEG);
  return (
    <View style={styles.frame}>
      <View style={[styles.medium, { backgroundColor }]} />
      <View style={[styles.ray, styles.incidentRay]} />
      {refraction.kind === 'refracted' && (
        <View
          style={[styles.ray, { transform: [{ rotate: `${-refraction.refractionDeg}deg` }] }]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: CANVAS_COLORS.background,
  },
  medium: { height: SIZE / 2, marginTop: SIZE / 2 },
  // Before its rotation, a ray runs from the center straight down.
  ray: {
    position: 'absolute',
    left: (SIZE - RAY_WIDTH) / 2,
    top: SIZE / 2,
    width: RAY_WIDTH,
    height: SIZE,
    transformOrigin: 'top',
    backgroundColor: CANVAS_COLORS.incidence,
  },
  incidentRay: { transform: [{ rotate: `${180 - INCIDENCE_DEG}deg` }] },
});
