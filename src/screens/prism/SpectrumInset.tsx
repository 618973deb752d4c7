import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useViewport } from '../../component/canvas/Canvas';
import { DraftSceneView } from '../../component/canvas/DraftSceneView';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { RADII } from '../../component/theme/tokens';
import { buildInsetScene } from '../../utils/simulations/prism/insetScene';
import { computePrismLayout } from '../../utils/simulations/prism/prismLayout';
import type { PrismDraftProps } from './usePrismDraft';
import { traceInputs } from './useTracedPrism';

/** The panel of a `Canvas` that magnifies the exit rays. */
export function SpectrumInset({ draft }: PrismDraftProps): ReactElement {
  const styles = useStyles();
  const viewport = useViewport();
  const { x, y, width, height } = computePrismLayout(viewport).inset;
  const insetViewport = { ...viewport, width, height, buttonAreas: [] };
  return (
    <View style={[styles.panel, { left: x, top: y, width, height }]}>
      <DraftSceneView
        draft={draft}
        buildScene={inputs => buildInsetScene(traceInputs(inputs), insetViewport)}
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
