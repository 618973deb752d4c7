import { useState, type ReactElement } from 'react';
import { ActionRow } from '../../component/controls/ActionRow';
import { PillButton } from '../../component/controls/PillButton';
import { useLastDefined } from '../../component/hooks/useLastDefined';
import { Card } from '../../component/layout/Card';
import { Screen } from '../../component/layout/Screen';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { Notice } from '../../component/text/Notice';
import { SectionHeading } from '../../component/text/SectionHeading';
import { useAppSelector } from '../../store/hooks';
import { selectMaterialsById } from '../../store/materialSelectors';
import { customMaterialDeleted } from '../../store/records/customMaterialsSlice';
import { isBuiltIn } from '../../utils/materials/materialGroups';
import { getTransmissionNotice } from '../../utils/materials/materialProperties';
import { hasDispersionChart } from '../../utils/scene/dispersionChart';
import { isolateText } from '../../utils/text/text';
import { ShareButton } from '../shared/sharing/ShareButton';
import { DeleteSheet } from '../shared/storage/DeleteSheet';
import { NotSavedMark } from '../shared/storage/NotSavedMark';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { DispersionChart } from './DispersionChart';
import { MaterialActions } from './MaterialActions';
import { MaterialProperties } from './MaterialProperties';
import { MaterialSummary } from './MaterialSummary';

export function MaterialDetailScreen({
  navigation,
  route,
}: RootScreenProps<'MaterialDetail'>): ReactElement {
  const { materialId } = route.params;
  // A deleted material stays visible while the screen closes.
  const material = useLastDefined(
    useAppSelector(state => selectMaterialsById(state).get(materialId)),
  );
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  if (material === undefined) {
    throw new Error(`Unknown materialId "${materialId}"`);
  }
  const transmissionNotice = getTransmissionNotice(material);
  const isEditable = !isBuiltIn(material);

  const actions = material.category === 'Custom' && (
    <>
      <ShareButton name={material.name} records={{ customMaterials: [material] }} />
      <PillButton
        icon="pencil-outline"
        label="Edit"
        spokenLabel="Edit material"
        onPress={() => navigation.navigate('MaterialEditor', { materialId })}
      />
    </>
  );
  return (
    <Screen title="Materials" hasReadableWidth actions={actions} onBack={navigation.goBack}>
      <ScrollPage>
        <NotSavedMark collectionName="customMaterials" recordId={materialId} />
        <MaterialSummary material={material} />
        {transmissionNotice !== null && <Notice tone="warning" {...transmissionNotice} />}
        {hasDispersionChart(material) && <DispersionChart material={material} />}
        <SectionHeading title="Use this material" />
        <MaterialActions material={material} />
        <SectionHeading title="Details" />
        <MaterialProperties material={material} />
        {isEditable && (
          <Card padding="rows">
            <ActionRow
              icon="trash-can-outline"
              label="Delete material"
              isDestructive
              onPress={() => setIsConfirmingDeletion(true)}
            />
          </Card>
        )}
      </ScrollPage>
      <DeleteSheet
        isVisible={isConfirmingDeletion}
        title="Delete this material?"
        message={`“${isolateText(material.name)}” will be removed from your library. Saved set-ups that use it keep their numbers.`}
        action={customMaterialDeleted(materialId)}
        successMessage="Material deleted"
        onDeleted={() => navigation.isFocused() && navigation.goBack()}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
