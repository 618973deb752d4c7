import type { ReactElement } from 'react';
import type { Simulation } from '../../types/simulation';
import { buildFigureScene } from '../../utils/simulations/registry/figures';
import { SceneThumbnail, type SceneThumbnailProps } from './SceneThumbnail';

interface ThumbnailProps extends Omit<SceneThumbnailProps, 'buildScene'> {
  simulation: Simulation;
}

export function Thumbnail({ simulation, ...frameProps }: ThumbnailProps): ReactElement {
  return (
    <SceneThumbnail
      {...frameProps}
      buildScene={viewport => buildFigureScene(simulation, viewport)}
    />
  );
}
