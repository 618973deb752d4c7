import type { Viewport } from '../../types/geometry';
import type { MediumTint, SceneTone } from '../../types/scene';
import { mixColors } from '../../utils/math/colors';
import {
  CANVAS_COLORS,
  computeTintColor,
  DARK_COLORS,
  getTintIndex,
  LIGHT_COLORS,
} from '../theme/colors';

export interface CanvasPalette extends Record<SceneTone, string> {
  background: string;
  border: string;
  /** The background of an inset. */
  panel: string;
  /** The casing of a lamp. */
  housing: string;
  /** True draws plain lines and even fills, with no glow or gradient. */
  isFlat: boolean;
  getLightColor(color: string): string;
  /** `strength` is in [0, 1]. */
  getTintColor(tint: MediumTint, strength: number): string;
}

/** What every part of the renderer needs. Both keep their identity during a drag. */
export interface DrawingProps {
  viewport: Viewport;
  palette: CanvasPalette;
}

const INK = LIGHT_COLORS.text;
const PAPER = '#FFFFFF';
/** The darkest gray of a medium on paper, as a fraction of the ink. */
const MAX_INK_FRACTION = 0.2;

const DARK_PALETTE: CanvasPalette = {
  ...CANVAS_COLORS,
  border: DARK_COLORS.border,
  panel: DARK_COLORS.background,
  housing: '#2C3548',
  isFlat: false,
  getLightColor: color => color,
  getTintColor: computeTintColor,
};

const PAPER_PALETTE: CanvasPalette = {
  background: PAPER,
  border: LIGHT_COLORS.border,
  panel: PAPER,
  housing: PAPER,
  neutral: INK,
  incidence: INK,
  refraction: INK,
  danger: INK,
  success: INK,
  isFlat: true,
  getLightColor: () => INK,
  getTintColor: (tint, strength) =>
    mixColors(PAPER, INK, MAX_INK_FRACTION * strength * Math.max(0, 1 - getTintIndex(tint) ** -2)),
};

export const CANVAS_PALETTES = { dark: DARK_PALETTE, paper: PAPER_PALETTE };

export type PaletteName = keyof typeof CANVAS_PALETTES;
