import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../component/layout/Card';
import { Columns } from '../../../component/layout/Columns';
import { Divider } from '../../../component/layout/Divider';
import { AppText } from '../../../component/text/AppText';
import { SPACING } from '../../../component/theme/tokens';
import type { MediumControl } from '../../../types/experiment';
import { formatIndex } from '../../../utils/text/formatting';
import { MediumPicker } from '../../shared/materialList/MediumPicker';
import { ExperimentReadouts } from './ExperimentReadouts';
import type { ExperimentDraftProps } from './useExperimentDraft';

function IndexRow({
  label,
  refractiveIndex,
}: {
  label: string;
  refractiveIndex: number;
}): ReactElement {
  const index = formatIndex(refractiveIndex);
  return (
    <View accessible aria-label={`${label}, refractive index: ${index}`} style={styles.indexRow}>
      <AppText variant="symbol" color="textMuted">
        n
      </AppText>
      <AppText variant="number">{index}</AppText>
    </View>
  );
}

/** The media of an experiment and its results. */
export function ExperimentCard({ draft }: ExperimentDraftProps): ReactElement {
  const { mediumControls, defaultInputs } = draft.experiment;

  function renderPicker({
    key,
    label,
    sheetTitle,
    isHiddenAtDefault,
    getUnavailableReason,
  }: MediumControl): ReactElement | null {
    const medium = draft.committedValues.media[key];
    const isDefault = medium?.refractiveIndex === defaultInputs.media[key]?.refractiveIndex;
    if (medium === undefined || (isHiddenAtDefault && isDefault)) {
      return null;
    }
    return (
      <View key={key}>
        <MediumPicker
          label={label}
          sheetTitle={sheetTitle}
          medium={medium}
          allowsEnteredIndex
          getUnavailableReason={getUnavailableReason}
          testID={`experiment-${key}-picker`}
          onPick={pickedMedium => draft.commitMedium(key, pickedMedium)}
        />
        <IndexRow label={label} refractiveIndex={medium.refractiveIndex} />
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      {mediumControls.filter(control => control.isHiddenAtDefault).map(renderPicker)}
      <Columns>
        {mediumControls.filter(control => !control.isHiddenAtDefault).map(renderPicker)}
      </Columns>
      <Divider />
      <ExperimentReadouts draft={draft} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, gap: SPACING.xs },
  indexRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
});
