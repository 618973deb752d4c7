import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useViewport } from '../../component/canvas/Canvas';
import { SceneView } from '../../component/canvas/SceneView';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { RADII } from '../../component/theme/tokens';
import { buildInsetScene } from '../../utils/geometry/prism/insetScene';
import { computePrismLayout } from '../../utils/geometry/prism/prismLayout';
import type { PrismSpectrum } from '../../utils/optics/prismSpectrum';

/** The panel of a `Canvas` that magnifies the exit rays. */
export function SpectrumInset({ spectrum }: { spectrum: PrismSpectrum }): ReactElement {
  const styles = useStyles();
  const viewport = useViewport();
  const { x, y, width, height } = computePrismLayout(viewport).inset;
  return (
    <View style={[styles.panel, { left: x, top: y, width, height }]}>
      <SceneView
        scene={buildInsetScene(spectrum, { ...viewport, width, height, buttonAreas: [] })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
