import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, Text, View } from 'react-native';
import type { SceneLabel } from '../../types/scene';
import { applyOpacity, mixColors } from '../../utils/colors';
import { getLabelFontSize } from '../../utils/geometry/labelSize';
import { Icon } from '../text/Icon';
import { CANVAS_COLORS } from '../theme/colors';
import { FONTS, RADII, SPACING } from '../theme/tokens';
import { useViewport } from './Canvas';

export const LabelView = memo(function LabelView({ label }: { label: SceneLabel }): ReactElement {
  const { text, tone, variant, frame, alignment } = label;
  const fontSize = getLabelFontSize(variant, useViewport());
  const color = CANVAS_COLORS[tone];
  const { width, height } = frame;
  const transform = [{ translateX: frame.x }, { translateY: frame.y }];
  // A label keeps the size for which it was laid out. The readout repeats it in text that scales.
  const textProps = { allowFontScaling: false, numberOfLines: 1, selectable: false };

  if (variant !== 'banner') {
    // With both dimensions fixed, new text needs no measurement.
    const frameStyle = { width, height, lineHeight: height, transform, fontSize, color };
    return (
      <Text {...textProps} style={[styles.origin, styles[variant], styles[alignment], frameStyle]}>
        {text}
      </Text>
    );
  }
  const backgroundColor = mixColors(CANVAS_COLORS.background, color, 0.18);
  const borderColor = applyOpacity(color, 0.45);
  return (
    <View
      style={[
        styles.origin,
        styles.banner,
        { width, height, transform, backgroundColor, borderColor },
      ]}
    >
      {tone === 'danger' && <Icon name="arrow-u-left-top" color="danger" size={fontSize * 1.25} />}
      <Text {...textProps} style={[styles.value, { fontSize, color }]}>
        {text}
      </Text>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: 0, top: 0 },
  name: { fontFamily: FONTS.medium },
  value: { fontFamily: FONTS.semiBold, fontVariant: ['tabular-nums'] },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
