import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftSelector } from '../../component/hooks/useDraft';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Columns } from '../../component/layout/Columns';
import { ReadoutRow } from '../../component/readouts/ReadoutRow';
import { useReadouts } from '../../component/readouts/useReadouts';
import type { MediumControl } from '../../types/simulationControls';
import { formatIndex } from '../../utils/text/formatting';
import { MediumPicker } from '../shared/materialList/MediumPicker';
import type { SimulationDraftProps } from '../shared/simulation/useSimulationDraft';

interface MediumProps extends SimulationDraftProps {
  control: MediumControl;
}

function MediumReadouts({
  draft,
  control,
  isCompact,
}: MediumProps & { isCompact: boolean }): ReactElement[] {
  return useReadouts(draft)
    .filter(readout => readout.mediumKey === control.key)
    .map(readout => (
      <ReadoutRow
        key={readout.id}
        {...readout}
        isCompact={isCompact}
        testIDPrefix={draft.definition.testIDPrefix}
      />
    ));
}

function MediumColumn({ draft, control }: MediumProps): ReactElement | null {
  const { hasLargeText, isSmall, isShort } = useWindowLayout();
  const { key, label, sheetTitle, getUnavailableReason } = control;
  const { sliders, testIDPrefix } = draft.definition;
  const medium = draft.committedValues.inputs.media[key];
  const hasSlider = sliders.some(slider => slider.key === key);
  const hasReadouts = draft.committedValues.readouts.some(readout => readout.mediumKey === key);
  const isIndexShown = hasSlider || hasReadouts || medium?.name === null;
  // The traced index follows a drag of the wavelength.
  const pickerIndex = useDraftSelector(draft, ({ tracedMedia }) =>
    isIndexShown ? undefined : tracedMedia[key]?.refractiveIndex,
  );
  if (medium === undefined) {
    return null;
  }
  // Where a slider sets the index, a material is an optional way to fill that slider in.
  const pickerProps = hasSlider
    ? {
        label: hasLargeText ? 'Use material' : label,
        actionLabel: hasLargeText ? undefined : 'Use material',
        mediumName: medium.name ?? 'Index set by hand',
      }
    : {
        label: pickerIndex === undefined ? label : `${label}, n = ${formatIndex(pickerIndex)}`,
        allowsEnteredIndex: true,
      };

  return (
    <MediumPicker
      {...pickerProps}
      sheetTitle={sheetTitle}
      medium={medium}
      getUnavailableReason={getUnavailableReason}
      testID={`${testIDPrefix}-${key}-picker`}
      onPick={pickedMedium => draft.commitChanges({ media: { [key]: pickedMedium } })}
    >
      {hasReadouts && (
        <View style={styles.readouts}>
          <MediumReadouts draft={draft} control={control} isCompact={isSmall || isShort} />
        </View>
      )}
    </MediumPicker>
  );
}

/** The picker of each medium, above the readouts that belong to that medium. */
export function MediumColumns({ draft }: SimulationDraftProps): ReactElement {
  return (
    <Columns>
      {draft.definition.mediumControls.map(control => (
        <MediumColumn key={control.key} draft={draft} control={control} />
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  readouts: { padding: 2 },
});
