import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Size } from '../../types/geometry';
import type { SceneLabel } from '../../types/scene';
import { applyOpacity, mixColors } from '../../utils/scene/colors';
import { getLabelFontSize } from '../../utils/scene/labelSize';
import { Icon } from '../text/Icon';
import { CANVAS_COLORS } from '../theme/colors';
import { FONTS, RADII, SPACING } from '../theme/tokens';
import { useViewport } from './Canvas';

/** A label keeps the size for which it was laid out. The readout repeats it in text that scales. */
const TEXT_PROPS = { allowFontScaling: false, numberOfLines: 1, selectable: false };

/** New text re-renders only `LabelText`, and none of the views around it. */
export const LabelsContext = createContext<readonly SceneLabel[]>([]);

function LabelText({ id }: Pick<SceneLabel, 'id'>): string | undefined {
  return useContext(LabelsContext).find(label => label.id === id)?.text;
}

type LabelImageProps = Size & Pick<SceneLabel, 'id' | 'tone' | 'variant' | 'alignment'>;

export function LabelImage({
  width,
  height,
  id,
  tone,
  variant,
  alignment,
}: LabelImageProps): ReactElement {
  const fontSize = getLabelFontSize(variant, useViewport());
  const color = CANVAS_COLORS[tone];

  if (variant !== 'banner') {
    // With both dimensions fixed, new text needs no measurement.
    const frameStyle = { width, height, lineHeight: height, fontSize, color };
    return (
      <Text {...TEXT_PROPS} style={[styles[variant], styles[alignment], frameStyle]}>
        <LabelText id={id} />
      </Text>
    );
  }
  const backgroundColor = mixColors(CANVAS_COLORS.background, color, 0.18);
  const borderColor = applyOpacity(color, 0.45);
  return (
    <View style={[styles.banner, { width, height, backgroundColor, borderColor }]}>
      {tone === 'danger' && <Icon name="arrow-u-left-top" color="danger" size={fontSize * 1.25} />}
      <Text {...TEXT_PROPS} style={[styles.value, { fontSize, color }]}>
        <LabelText id={id} />
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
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
