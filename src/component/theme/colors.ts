import type { MaterialCategory } from '../../types/material';
import type { MediumTint } from '../../types/scene';
import { mixColors } from '../../utils/math/colors';
import { clampValue } from '../../utils/math/rounding';

const ACCENT = '#FFC53D';

const DARK_PALETTE = {
  background: '#0D111B',
  surface: '#161C2A',
  surfaceRaised: '#212939',
  border: '#2C3548',
  text: '#F2F5FA',
  textMuted: '#9BA7BB',
  accentText: ACCENT,
  refractionAngle: '#6EDCFF',
  danger: '#FF8A7A',
  success: '#5BDB97',
};

type Palette = typeof DARK_PALETTE;

const LIGHT_PALETTE: Palette = {
  background: '#F6F5F1',
  surface: '#FFFFFF',
  surfaceRaised: '#ECEAE3',
  border: '#DDDAD1',
  text: '#141925',
  textMuted: '#596274',
  accentText: '#855A00',
  refractionAngle: '#046C94',
  danger: '#B92A1E',
  success: '#17784A',
};

export interface ThemeColors extends Palette {
  accent: string;
  onAccent: string;
  incidenceAngle: string;
  /** Tinted backgrounds for text in `accentText`, `danger` and `success`. */
  accentSurface: string;
  dangerSurface: string;
  successSurface: string;
}

export type ColorName = keyof ThemeColors;

function createThemeColors(palette: Palette, tintFraction: number): ThemeColors {
  return {
    ...palette,
    accent: ACCENT,
    onAccent: '#1A1300',
    incidenceAngle: palette.accentText,
    accentSurface: mixColors(palette.background, ACCENT, 0.17),
    dangerSurface: mixColors(palette.background, palette.danger, tintFraction),
    successSurface: mixColors(palette.background, palette.success, tintFraction),
  };
}

export const DARK_COLORS = createThemeColors(DARK_PALETTE, 0.14);
export const LIGHT_COLORS = createThemeColors(LIGHT_PALETTE, 0.07);

/** A canvas is dark in both themes. */
export const CANVAS_COLORS = {
  background: '#070A12',
  neutral: '#C3CCDB',
  incidence: DARK_COLORS.incidenceAngle,
  refraction: DARK_COLORS.refractionAngle,
  danger: '#FFB8AD',
  success: DARK_COLORS.success,
};

const CATEGORY_COLORS: Record<MaterialCategory, string> = {
  Gas: '#9AA7BD',
  Liquid: '#4DB5FF',
  Glass: '#4FD6C4',
  Crystal: '#B79BFF',
  Semiconductor: '#FF9F6B',
  Polymer: '#FF8FC2',
  Custom: '#B6E05C',
};

/** Returns gray for a medium with no `category`. */
export function getCategoryColor(category: MaterialCategory | null): string {
  return CATEGORY_COLORS[category ?? 'Gas'];
}

/** An entered index has the color of a liquid, then blends into each of these over its range. */
const INDEX_COLOR_RANGES = [
  { color: CATEGORY_COLORS.Glass, min: 1.33, max: 1.48 },
  { color: CATEGORY_COLORS.Crystal, min: 1.52, max: 2.1 },
];

/** Returns a medium's color at full strength. */
export function getTintBaseColor({ category, refractiveIndex, isNeutral }: MediumTint): string {
  if (category !== null || isNeutral) {
    return getCategoryColor(category);
  }
  return INDEX_COLOR_RANGES.reduce(
    (baseColor, { color, min, max }) =>
      mixColors(baseColor, color, clampValue((refractiveIndex - min) / (max - min), 0, 1)),
    CATEGORY_COLORS.Liquid,
  );
}

/** Any stronger, and labels on the brightest category fall below a contrast of 4.5. */
const MAX_TINT_FRACTION = 0.36;

/** Below the index of ice and water, so that gray never reveals a hidden index. */
const MAX_NEUTRAL_TINT_INDEX = 1.3;

/** Returns the index that decides the strength of a medium's tint. */
export function getTintIndex({ isNeutral, refractiveIndex }: MediumTint): number {
  return isNeutral ? Math.min(refractiveIndex, MAX_NEUTRAL_TINT_INDEX) : refractiveIndex;
}

/** Returns a medium's color on a canvas. It has no tint at an index of 1. `strength` is in [0, 1]. */
export function computeTintColor(tint: MediumTint, strength = 1): string {
  const fraction = MAX_TINT_FRACTION * Math.max(0, 1 - getTintIndex(tint) ** -6);
  return mixColors(CANVAS_COLORS.background, getTintBaseColor(tint), fraction * strength);
}
