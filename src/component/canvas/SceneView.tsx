import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Scene, SceneInset } from '../../types/scene';
import { layOutLabels } from '../../utils/scene/labelLayout';
import { RADII } from '../theme/tokens';
import { renderLeader } from './annotationShapes';
import { useDrawing } from './Canvas';
import { DragHandle, type DragHandlers } from './DragHandle';
import { LabelView } from './LabelView';
import type { DrawingProps } from './palettes';
import { Protractor } from './Protractor';
import { renderMovingShapes } from './sceneShapes';
import { StillLayer } from './StillLayer';
import { SvgLayer } from './SvgLayer';
import { Waves } from './Waves';

const INSET_BORDER_WIDTH = 1;

interface SceneLayersProps extends DrawingProps {
  scene: Scene;
  areWavesPaused?: boolean;
}

function SceneLayers({ scene, areWavesPaused = true, ...drawing }: SceneLayersProps): ReactElement {
  const labels = layOutLabels(scene, drawing.viewport);
  return (
    <>
      <StillLayer bodies={scene.bodies} {...drawing} />
      {scene.waves.length > 0 && (
        <Waves trains={scene.waves} isPaused={areWavesPaused} palette={drawing.palette} />
      )}
      {scene.protractors.map(scale => (
        <Protractor key={scale.id} scale={scale} palette={drawing.palette} />
      ))}
      <SvgLayer size={drawing.viewport}>
        {renderMovingShapes(scene, drawing)}
        {labels.map(label => renderLeader(label, drawing))}
      </SvgLayer>
      {scene.insets.map(inset => (
        <InsetView key={inset.id} inset={inset} {...drawing} />
      ))}
      {labels.map(({ id, text, tone, variant, alignment, hasBackground, frame }) => (
        <LabelView
          key={id}
          {...{ id, text, tone, variant, alignment, hasBackground }}
          {...frame}
          {...drawing}
        />
      ))}
    </>
  );
}

function InsetView({
  inset,
  viewport,
  palette,
}: DrawingProps & { inset: SceneInset }): ReactElement {
  const { x, y, width, height } = inset.frame;
  const { labelFontSize = viewport.labelFontSize } = inset;
  const insetViewport = useMemo(
    () => ({ ...viewport, width, height, labelFontSize }),
    [viewport, width, height, labelFontSize],
  );
  const panelStyle = {
    left: x - INSET_BORDER_WIDTH,
    top: y - INSET_BORDER_WIDTH,
    width: width + 2 * INSET_BORDER_WIDTH,
    height: height + 2 * INSET_BORDER_WIDTH,
    borderColor: palette.border,
    backgroundColor: palette.panel,
  };
  return (
    <View testID={`inset-${inset.id}`} style={[styles.inset, panelStyle]}>
      <SceneLayers scene={inset.scene} viewport={insetViewport} palette={palette} />
    </View>
  );
}

interface SceneViewProps extends Partial<DragHandlers> {
  scene: Scene;
  /** True by default, as on a figure. */
  areWavesPaused?: boolean;
  /** A handle's test ID is this prefix, a hyphen and its own ID. */
  testIDPrefix?: string;
}

/** Draws `scene` inside a `Canvas`. Its handles exist only with both drag handlers. */
export function SceneView({
  scene,
  areWavesPaused,
  testIDPrefix = 'scene',
  onDragMove,
  onDragEnd,
}: SceneViewProps): ReactElement {
  return (
    <>
      <SceneLayers scene={scene} areWavesPaused={areWavesPaused} {...useDrawing()} />
      {onDragMove !== undefined &&
        onDragEnd !== undefined &&
        scene.handles.map(handle => (
          <DragHandle
            key={handle.id}
            handle={handle}
            testID={`${testIDPrefix}-${handle.id}`}
            onDragMove={onDragMove}
            onDragEnd={onDragEnd}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  inset: {
    position: 'absolute',
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: RADII.control,
    borderWidth: INSET_BORDER_WIDTH,
  },
});
