import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SPECTRUM_ARTWORK } from '../../utils/lessons/facts/artwork';
import { clampValue } from '../../utils/math/rounding';
import { ArtworkThumbnail } from '../shared/ArtworkThumbnail';

const WINDOW_HEIGHT_FRACTION = 0.23;
const MIN_HEIGHT = 120;
const MAX_HEIGHT = 240;

export function PrismArtwork(): ReactElement {
  const preferredHeight = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const height = clampValue(preferredHeight, MIN_HEIGHT, MAX_HEIGHT);
  return <ArtworkThumbnail artwork={SPECTRUM_ARTWORK} height={height} isRounded={false} />;
}
