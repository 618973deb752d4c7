import type { MaterialCategory } from '../../types/material';
import { mixColors } from '../../utils/math/colors';
import { getCategoryColor } from '../theme/colors';
import type { Theme } from '../theme/ThemeProvider';

const BLACK = '#000000';
const BACKGROUND_TINT_FRACTION = 0.18;
const LIGHT_THEME_BLACK_FRACTION = 0.55;

interface ChipColors {
  text: string;
  background: string;
}

export function getChipColors(category: MaterialCategory, { scheme, colors }: Theme): ChipColors {
  const color = getCategoryColor(category);
  return {
    text: scheme === 'light' ? mixColors(color, BLACK, LIGHT_THEME_BLACK_FRACTION) : color,
    background: mixColors(colors.background, color, BACKGROUND_TINT_FRACTION),
  };
}
