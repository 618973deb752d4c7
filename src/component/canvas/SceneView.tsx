import { memo, type ReactElement, type ReactNode } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import type { Scene, SceneBody } from '../../types/scene';
import { ArcView } from './ArcView';
import { useViewport } from './Canvas';
import { GuideView } from './GuideView';
import { LabelView } from './LabelView';
import { MarkerView } from './MarkerView';
import { MediumShapes } from './MediumShapes';
import { RayView } from './RayView';
import { SourceHandle, type DragHandlers } from './SourceHandle';

const BodyLayer = memo(function BodyLayer({ bodies }: { bodies: SceneBody[] }): ReactElement {
  const { width, height } = useViewport();
  return (
    <Svg width={Math.ceil(width)} height={Math.ceil(height)} style={StyleSheet.absoluteFill}>
      <MediumShapes bodies={bodies} />
    </Svg>
  );
}, isEqual);

interface SceneViewProps {
  scene: Scene;
  /** Without these, the scene's handle is not drawn. */
  dragHandlers?: DragHandlers;
  handleTestID?: string;
  /** Drawn over the media and under everything else. */
  children?: ReactNode;
}

/** Draws `scene` inside a `Canvas`. Only the elements that changed re-render. */
export function SceneView({
  scene,
  dragHandlers,
  handleTestID,
  children,
}: SceneViewProps): ReactElement {
  return (
    <>
      {scene.bodies.length > 0 && <BodyLayer bodies={scene.bodies} />}
      {children}
      {scene.guides.map(guide => (
        <GuideView key={guide.id} guide={guide} />
      ))}
      {scene.arcs.map(arc => (
        <ArcView key={arc.id} arc={arc} />
      ))}
      {scene.rays.map(ray => (
        <RayView key={ray.id} ray={ray} />
      ))}
      {scene.markers.map(marker => (
        <MarkerView key={marker.id} marker={marker} />
      ))}
      {scene.labels.map(label => (
        <LabelView key={label.id} label={label} />
      ))}
      {scene.handle !== null && dragHandlers !== undefined && (
        <SourceHandle center={scene.handle} testID={handleTestID} {...dragHandlers} />
      )}
    </>
  );
}
