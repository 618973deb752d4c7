import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SERIF_ITALIC_STYLE } from '../theme/italicStyle';
import { FONTS } from '../theme/tokens';

export const TEXT_VARIANTS = StyleSheet.create({
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  footnoteStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  reading: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 27 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 23 },
  number: {
    fontFamily: FONTS.semiBold,
    fontSize: 15,
    lineHeight: 21,
    fontVariant: ['tabular-nums'],
  },
  numberLarge: {
    fontFamily: FONTS.semiBold,
    fontSize: 21,
    lineHeight: 26,
    fontVariant: ['tabular-nums'],
  },
  symbol: { ...SERIF_ITALIC_STYLE, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: FONTS.serifSemiBold, fontSize: 24, lineHeight: 30 },
  titleLarge: { fontFamily: FONTS.serifSemiBold, fontSize: 32, lineHeight: 40 },
});

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** At a larger scale, a long word of a title is wider than a phone. */
const MAX_TITLE_FONT_SCALE = 1.5;

const useColorStyles = createThemedStyles(colors =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={variant.startsWith('title') ? MAX_TITLE_FONT_SCALE : undefined}
      style={[TEXT_VARIANTS[variant], colorStyles[color], style]}
      {...textProps}
    />
  );
});
