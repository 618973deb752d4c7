import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import type { Simulation } from '../../types/simulation';
import { changeSimulation } from '../../utils/simulations/definition/inputs';
import { buildFigureScene } from '../../utils/simulations/registry/figures';
import { SceneThumbnail, type SceneThumbnailProps } from './SceneThumbnail';

const NO_OVERLAYS = { values: { showProtractor: false, showWaves: false } };

interface ThumbnailProps extends Omit<SceneThumbnailProps, 'buildScene'> {
  simulation: Simulation;
}

/** Compares its props by value, which costs far less than tracing and drawing a scene. */
export const Thumbnail = memo(function Thumbnail({
  simulation,
  ...frameProps
}: ThumbnailProps): ReactElement {
  return (
    <SceneThumbnail
      {...frameProps}
      buildScene={viewport => buildFigureScene(changeSimulation(simulation, NO_OVERLAYS), viewport)}
    />
  );
}, isEqual);
