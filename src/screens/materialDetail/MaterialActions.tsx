import type { ReactElement } from 'react';
import { ActionRow } from '../../component/controls/ActionRow';
import { RowCard } from '../../component/layout/RowList';
import { Notice } from '../../component/text/Notice';
import { useAppStore } from '../../store/hooks';
import { selectSimulation } from '../../store/inputs/simulationsSlice';
import type { Material } from '../../types/material';
import { getSpectrumUnavailableReason } from '../../utils/materials/materialGroups';
import { createMaterialMedium } from '../../utils/materials/media';
import { boundarySimulation } from '../../utils/simulations/boundary/boundarySimulation';
import { changeSimulation } from '../../utils/simulations/definition/inputs';
import { prismSimulation } from '../../utils/simulations/prism/prismSimulation';
import { useOpenSimulation } from '../shared/useOpenSimulation';

export function MaterialActions({ material }: { material: Material }): ReactElement {
  const store = useAppStore();
  const openSimulation = useOpenSimulation();
  const medium = createMaterialMedium(material);
  const prismUnavailableReason = getSpectrumUnavailableReason(material);

  function setMedium({ id }: { id: string }, mediumKey: string): void {
    const simulation = selectSimulation(store.getState(), id);
    openSimulation(changeSimulation(simulation, { media: { [mediumKey]: medium } }));
  }

  return (
    <>
      <RowCard>
        <ActionRow
          icon="format-vertical-align-top"
          label="Set as Lab top medium"
          onPress={() => setMedium(boundarySimulation, 'top')}
        />
        <ActionRow
          icon="format-vertical-align-bottom"
          label="Set as Lab bottom medium"
          onPress={() => setMedium(boundarySimulation, 'bottom')}
        />
        <ActionRow
          icon="triangle-outline"
          label="Set as prism material"
          disabled={prismUnavailableReason !== null}
          onPress={() => setMedium(prismSimulation, 'material')}
        />
      </RowCard>
      {prismUnavailableReason !== null && (
        <Notice
          tone="info"
          title="Not available as a prism"
          message={`${prismUnavailableReason}.`}
        />
      )}
    </>
  );
}
