import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { speakNotation } from '../../utils/text/notation/speakNotation';
import { typesetNotation } from '../../utils/text/notation/typesetNotation';
import { TEXT_VARIANTS } from '../text/AppText';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { BoxRow } from './BoxRow';
import type { MathStyle } from './MathText';

const TERM_GAP_EM = 0.25;

interface FormulaProps {
  /** A subset of TeX: `\sin θ_2 = \frac{n_1 · \sin θ_1}{n_2}`. */
  notation: string;
  /** The font size in points, before the user's font scale. */
  size?: number;
  color?: ColorName;
  /** The color of `\result`. */
  resultColor?: ColorName;
  maxFontScale?: number;
}

/** A typeset formula, which wraps between terms and is one spoken element for screen readers. */
export const Formula = memo(function Formula({
  notation,
  size = TEXT_VARIANTS.symbol.fontSize,
  color = 'text',
  resultColor = 'refractionAngle',
  maxFontScale = Infinity,
}: FormulaProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const mathStyle: MathStyle = {
    fontSize: size * Math.min(fontScale, maxFontScale),
    color: colors[color],
    resultColor: colors[resultColor],
  };
  return (
    <View
      accessible
      role="math"
      aria-label={speakNotation(notation)}
      style={[styles.terms, { columnGap: mathStyle.fontSize * TERM_GAP_EM }]}
    >
      {typesetNotation(notation).map((boxes, index) => (
        <BoxRow key={index} boxes={boxes} mathStyle={mathStyle} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  terms: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', flexShrink: 1 },
});
