import type { ReactElement } from 'react';
import { ActionRow } from '../../component/controls/ActionRow';
import { Card } from '../../component/layout/Card';
import { Divider } from '../../component/layout/Divider';
import { Notice } from '../../component/text/Notice';
import { useAppDispatch } from '../../store/hooks';
import { boundaryLoaded } from '../../store/inputs/boundarySlice';
import { prismChanged } from '../../store/inputs/prismSlice';
import type { Material } from '../../types/material';
import type { BoundaryInputs } from '../../types/simulation';
import { getSpectrumUnavailableReason } from '../../utils/materials/materialGroups';
import { createMaterialMedium } from '../../utils/materials/media';
import { useOpenTab } from '../shared/useOpenTab';

export function MaterialActions({ material }: { material: Material }): ReactElement {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const medium = createMaterialMedium(material);
  const prismUnavailableReason = getSpectrumUnavailableReason(material);

  function openLab(changes: Partial<BoundaryInputs>): void {
    dispatch(boundaryLoaded(changes));
    openTab('Lab');
  }

  function openPrism(): void {
    dispatch(prismChanged({ medium }));
    openTab('Prism');
  }

  return (
    <>
      <Card padding="rows">
        <ActionRow
          icon="format-vertical-align-top"
          label="Set as Lab top medium"
          onPress={() => openLab({ topMedium: medium })}
        />
        <Divider />
        <ActionRow
          icon="format-vertical-align-bottom"
          label="Set as Lab bottom medium"
          onPress={() => openLab({ bottomMedium: medium })}
        />
        <Divider />
        <ActionRow
          icon="triangle-outline"
          label="Set as prism material"
          disabled={prismUnavailableReason !== null}
          onPress={openPrism}
        />
      </Card>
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
