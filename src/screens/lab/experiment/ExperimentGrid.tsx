import { memo, type ReactElement } from 'react';
import { SimulationTile, TileGrid } from '../../../component/layout/SimulationTile';
import { Icon } from '../../../component/text/Icon';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  experimentSelected,
  selectActiveExperimentId,
} from '../../../store/inputs/experimentsSlice';
import type { ExperimentId } from '../../../types/simulation';
import {
  EXPERIMENT_IDS,
  getExperimentEntry,
  MYSTERY_MATERIAL_ENTRY,
} from '../../../utils/simulations/registry/experimentCatalog';
import { useAppNavigation } from '../../shared/useAppNavigation';

interface ExperimentGridProps {
  columnCount: number;
  /** Called before the chosen experiment opens. */
  onSelect?(): void;
}

/** A tile for each experiment, which opens it. */
export const ExperimentGrid = memo(function ExperimentGrid({
  columnCount,
  onSelect,
}: ExperimentGridProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const activeId = useAppSelector(selectActiveExperimentId);

  function selectExperiment(experimentId: ExperimentId): void {
    onSelect?.();
    dispatch(experimentSelected(experimentId));
  }

  function openMysteryMaterial(): void {
    onSelect?.();
    navigation.navigate('MysteryMaterial');
  }

  return (
    <TileGrid>
      {EXPERIMENT_IDS.map(experimentId => (
        <SimulationTile
          key={experimentId}
          {...getExperimentEntry(experimentId)}
          columnCount={columnCount}
          isSelected={experimentId === activeId}
          testID={`lab-experiment-${experimentId}`}
          onPress={() => selectExperiment(experimentId)}
        />
      ))}
      <SimulationTile
        {...MYSTERY_MATERIAL_ENTRY}
        columnCount={columnCount}
        isSelected={false}
        testID="lab-experiment-mystery"
        onPress={openMysteryMaterial}
      >
        <Icon name="help-circle-outline" color="accent" size={30} />
      </SimulationTile>
    </TileGrid>
  );
});
