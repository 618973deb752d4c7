import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Card } from '../../../component/layout/Card';
import { Columns } from '../../../component/layout/Columns';
import { Divider } from '../../../component/layout/Divider';
import { AppText } from '../../../component/text/AppText';
import { Statistic } from '../../../component/text/Statistic';
import type { ColorName } from '../../../component/theme/colors';
import { SPACING } from '../../../component/theme/tokens';
import { useAppSelector } from '../../../store/hooks';
import { selectPrecision } from '../../../store/records/settingsSlice';
import type { MediumControl } from '../../../types/experiment';
import type { SceneTone } from '../../../types/scene';
import { formatIndex } from '../../../utils/numbers/formatting';
import { MediumPicker } from '../../materials/MediumPicker';
import { useExperimentResult } from './ExperimentResultProvider';
import type { ExperimentDraftProps } from './useExperimentDraft';

const TONE_COLORS: Record<SceneTone, ColorName> = {
  neutral: 'text',
  incidence: 'incidenceAngle',
  refraction: 'refractionAngle',
  danger: 'danger',
  success: 'success',
};

function ExperimentReadouts(): ReactElement {
  const { isNarrow } = useWindowLayout();
  const readouts = useExperimentResult().formatReadouts(useAppSelector(selectPrecision));
  return (
    <View style={styles.readouts}>
      {readouts.map(({ id, tone, ...readout }) => (
        <Statistic
          key={id}
          {...readout}
          variant={isNarrow ? 'number' : 'numberLarge'}
          color={TONE_COLORS[tone]}
          valueTestID={`experiment-${id}`}
        />
      ))}
    </View>
  );
}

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
      <ExperimentReadouts />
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
  readouts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
