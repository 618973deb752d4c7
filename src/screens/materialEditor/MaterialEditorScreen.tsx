import { useEffect, type ReactElement } from 'react';
import { PillButton } from '../../component/controls/PillButton';
import { Screen } from '../../component/layout/Screen';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { ConfirmSheet } from '../../component/overlays/ConfirmSheet';
import { useToast } from '../../component/overlays/ToastProvider';
import { materialFormSchema } from '../../utils/materials/materialForm';
import { MAX_CUSTOM_MATERIAL_COUNT } from '../../utils/records/recordLimits';
import { EmptyList } from '../shared/EmptyList';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { useLeaveConfirmation } from '../shared/useLeaveConfirmation';
import { MaterialFields } from './MaterialFields';
import { useMaterialEditor } from './useMaterialEditor';

export function MaterialEditorScreen({
  navigation,
  route,
}: RootScreenProps<'MaterialEditor'>): ReactElement {
  const { materialId } = route.params;
  const { form, hasUnsavedEdits, isAtLimit, isStored, discardChanges } =
    useMaterialEditor(materialId);
  const showToast = useToast();
  const leaveConfirmation = useLeaveConfirmation(hasUnsavedEdits);
  // In an effect, because the leave confirmation stays active until the render after the save.
  useEffect(() => {
    if (isStored && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isStored, navigation]);

  async function saveMaterial(): Promise<void> {
    await form.submitForm();
    // The field with the error can be out of view.
    if (!materialFormSchema.isValidSync(form.values)) {
      showToast('Correct the marked fields to save');
    }
  }

  function discardAndLeave(): void {
    discardChanges();
    leaveConfirmation.onConfirm();
  }

  return (
    <Screen
      title={materialId === null ? 'Add material' : 'Edit material'}
      hasReadableWidth
      actions={
        !isAtLimit && (
          <PillButton
            icon="check"
            label="Save"
            spokenLabel="Save material"
            onPress={saveMaterial}
          />
        )
      }
      onBack={navigation.goBack}
    >
      {isAtLimit ? (
        <ScrollPage>
          <EmptyList
            illustrationId="totalReflection"
            message={`Your library is full. You can keep up to ${MAX_CUSTOM_MATERIAL_COUNT} custom materials. Delete one to add another.`}
            actionLabel="Back to materials"
            onAction={navigation.goBack}
          />
        </ScrollPage>
      ) : (
        <ScrollPage>
          <MaterialFields form={form} />
        </ScrollPage>
      )}
      <ConfirmSheet
        {...leaveConfirmation}
        title="Discard your changes?"
        message="What you typed has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={discardAndLeave}
      />
    </Screen>
  );
}
