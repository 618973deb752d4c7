import type { IconName } from '../../component/text/Icon';
import type { Simulation } from '../../types/simulation';
import { createIndexMedium } from '../../utils/materials/media';
import { BENCH_ARTWORK } from '../../utils/simulations/bench/benchArtwork';
import { blockSimulation } from '../../utils/simulations/block/blockSimulation';
import { boundarySimulation } from '../../utils/simulations/boundary/boundarySimulation';
import type { AppNavigation } from '../shared/useAppNavigation';

/** An entry of the Lab's picker that opens a screen of its own. */
interface ActivityTile {
  /** The tile's test ID is `lab-experiment-<id>`. */
  id: string;
  name: string;
  summary: string;
  /** What the thumbnail draws. */
  simulation: Simulation;
  icon?: IconName;
  /** Shows the tile at full width, above the experiments. */
  isProminent?: boolean;
  openScreen(navigation: AppNavigation): void;
}

export const ACTIVITY_TILES: readonly ActivityTile[] = [
  {
    id: 'bench',
    name: 'Bench',
    summary: 'Build anything from lamps, prisms, lenses and mirrors',
    simulation: BENCH_ARTWORK,
    isProminent: true,
    openScreen: navigation => navigation.navigate('Bench'),
  },
  {
    id: 'practical',
    name: 'Practical',
    summary: 'Use your own readings',
    simulation: blockSimulation.createSimulation({ values: { incidenceDeg: 60 } }),
    icon: 'table-edit',
    openScreen: navigation => navigation.navigate('Practical'),
  },
  {
    id: 'mystery',
    name: 'Mystery material',
    summary: 'Measure a hidden index',
    simulation: boundarySimulation.createSimulation({
      values: { incidenceDeg: 55 },
      media: { bottom: { ...createIndexMedium(1.7), isNeutral: true } },
    }),
    icon: 'help-circle-outline',
    openScreen: navigation => navigation.navigate('MysteryMaterial'),
  },
];
