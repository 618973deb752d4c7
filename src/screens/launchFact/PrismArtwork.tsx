import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Thumbnail } from '../../component/canvas/Thumbnail';
import { getBuiltInMedium } from '../../store/builtInMedia';
import { clampValue } from '../../utils/numbers/rounding';
import { createPrismInputs } from '../../utils/prism/prismInputs';

const WINDOW_HEIGHT_FRACTION = 0.23;
const MIN_HEIGHT = 120;
const MAX_HEIGHT = 240;

export const PrismArtwork = memo(function PrismArtwork(): ReactElement {
  const window = useWindowDimensions();
  const height = clampValue(window.height * WINDOW_HEIGHT_FRACTION, MIN_HEIGHT, MAX_HEIGHT);
  // This glass disperses enough for the colors to separate at true scale.
  const inputs = createPrismInputs(getBuiltInMedium('sf11-glass'), 60, 60);
  return (
    <Thumbnail
      simulation={{ kind: 'prism', inputs }}
      height={Math.round(height)}
      isRounded={false}
    />
  );
});
