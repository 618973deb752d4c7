import type { ReactElement } from 'react';
import { SimulationTile, TileGrid } from '../../component/layout/SimulationTile';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  experimentSelected,
  selectAnswerMode,
  selectExperimentId,
} from '../../store/inputs/simulationsSlice';
import type { SimulationDefinition } from '../../types/simulationDefinition';
import { changeSimulation } from '../../utils/simulations/definition/inputs';
import { listDefinitions } from '../../utils/simulations/registry/simulations';
import { useAppNavigation } from '../shared/useAppNavigation';
import { ACTIVITY_TILES } from './activityTiles';

/** The tiles of the Lab's picker, in groups. `onSelect` is called before a tile opens. */
export function ExperimentGrid({ onSelect }: { onSelect(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const activeId = useAppSelector(selectExperimentId);
  const answerMode = useAppSelector(selectAnswerMode);
  const definitions = listDefinitions();
  const groups = [...new Set(definitions.flatMap(({ tile }) => tile?.group ?? []))];

  function renderExperiment({
    id,
    name,
    tile,
    createSimulation,
  }: SimulationDefinition): ReactElement {
    return (
      <SimulationTile
        key={id}
        name={name}
        summary={tile?.summary ?? ''}
        simulation={createSimulation({ values: { answerMode } })}
        isSelected={id === activeId}
        testID={`lab-experiment-${id}`}
        onPress={() => {
          onSelect();
          dispatch(experimentSelected(id));
        }}
      />
    );
  }

  function renderActivity(activity: (typeof ACTIVITY_TILES)[number]): ReactElement {
    return (
      <SimulationTile
        key={activity.id}
        name={activity.name}
        summary={activity.summary}
        simulation={changeSimulation(activity.simulation, { values: { answerMode } })}
        icon={activity.icon}
        isProminent={activity.isProminent}
        isSelected={false}
        testID={`lab-experiment-${activity.id}`}
        onPress={() => {
          onSelect();
          activity.openScreen(navigation);
        }}
      />
    );
  }

  return (
    <>
      <TileGrid>{ACTIVITY_TILES.filter(tile => tile.isProminent).map(renderActivity)}</TileGrid>
      {groups.map(group => (
        <TileGrid key={group} title={group}>
          {definitions.filter(({ tile }) => tile?.group === group).map(renderExperiment)}
        </TileGrid>
      ))}
      <TileGrid title="Measure an index">
        {ACTIVITY_TILES.filter(tile => !tile.isProminent).map(renderActivity)}
      </TileGrid>
    </>
  );
}
