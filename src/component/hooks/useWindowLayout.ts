import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 700;
const SHORT_MAX_HEIGHT = 500;
const NARROW_MAX_WIDTH = 360;
const LARGE_FONT_SCALE = 1.3;

export interface WindowLayout {
  isLandscape: boolean;
  /** Landscape or a tablet, where two columns fit. */
  isWide: boolean;
  /** A tablet in either orientation, which has space for what a phone keeps in a sheet. */
  isTablet: boolean;
  /** A small phone in either orientation. */
  isSmall: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** A small phone, or text so large that a row holds as little: labels are abbreviated. */
  isNarrow: boolean;
  /** Columns of text go under each other. */
  hasLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isLandscape: width > height,
    isWide: width > height || width >= TABLET_MIN_WIDTH,
    isTablet: Math.min(width, height) >= TABLET_MIN_WIDTH,
    isSmall: Math.min(width, height) < NARROW_MAX_WIDTH,
    isShort: width > height && height < SHORT_MAX_HEIGHT,
    isNarrow: width / fontScale < NARROW_MAX_WIDTH,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
