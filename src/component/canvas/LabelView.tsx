import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Rectangle } from '../../types/geometry';
import { applyOpacity, mixColors } from '../../utils/math/colors';
import type { PositionedLabel } from '../../utils/scene/labelLayout';
import { estimateLabelSize, getLabelFontSize } from '../../utils/scene/labelSize';
import { Icon } from '../text/Icon';
import { FONTS, RADII, SPACING } from '../theme/tokens';
import type { DrawingProps } from './palettes';

/** A label keeps the size for which it was laid out. The readout repeats it in text that scales. */
const TEXT_PROPS = { allowFontScaling: false, numberOfLines: 1, selectable: false };
/** Android rounds a font size up to whole pixels, which would truncate text that only just fits. */
const OVERFLOW_WIDTH = 2;

type LabelViewProps = Omit<PositionedLabel, 'frame' | 'leader'> & Rectangle & DrawingProps;

export const LabelView = memo(function LabelView(props: LabelViewProps): ReactElement {
  const { id, text, tone, variant, alignment, x, y, width, height, palette } = props;
  const font = { fontSize: getLabelFontSize(variant, props.viewport), color: palette[tone] };
  // With a fixed size and a transform, neither new text nor a move needs a measurement.
  const transform = [{ translateX: x - OVERFLOW_WIDTH / 2 }, { translateY: y }];
  const frame = { width: width + OVERFLOW_WIDTH, height, transform };

  if (variant !== 'banner') {
    const backgroundColor = props.hasBackground
      ? applyOpacity(palette.background, 0.62)
      : undefined;
    const textStyle = { ...font, ...frame, lineHeight: height, textAlign: alignment };
    return (
      <Text
        {...TEXT_PROPS}
        testID={`label-${id}`}
        style={[styles.label, styles[variant], { ...textStyle, backgroundColor }]}
      >
        {text}
      </Text>
    );
  }
  const backgroundColor = mixColors(palette.background, font.color, palette.isFlat ? 0 : 0.18);
  const borderColor = applyOpacity(font.color, 0.45);
  const fitsIcon = width >= estimateLabelSize(text, variant, props.viewport).width;
  return (
    <View style={[styles.label, styles.banner, { ...frame, backgroundColor, borderColor }]}>
      {tone === 'danger' && !palette.isFlat && fitsIcon && (
        <Icon name="arrow-u-left-top" color="danger" size={font.fontSize * 1.25} />
      )}
      <Text {...TEXT_PROPS} testID={`label-${id}`} style={[styles.value, font]}>
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute', left: 0, top: 0, borderRadius: 6, pointerEvents: 'none' },
  caption: { fontFamily: FONTS.medium },
  name: { fontFamily: FONTS.medium },
  value: { fontFamily: FONTS.semiBold, fontVariant: ['tabular-nums'] },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
