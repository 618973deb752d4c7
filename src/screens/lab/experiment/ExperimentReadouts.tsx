import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThrottledDraftValues } from '../../../component/hooks/useDraft';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Statistic } from '../../../component/text/Statistic';
import type { ColorName } from '../../../component/theme/colors';
import { SPACING } from '../../../component/theme/tokens';
import { useAppSelector } from '../../../store/hooks';
import { selectPrecision } from '../../../store/records/settingsSlice';
import type { SceneTone } from '../../../types/scene';
import type { ExperimentDraftProps } from './useExperimentDraft';

const TONE_COLORS: Record<SceneTone, ColorName> = {
  neutral: 'text',
  incidence: 'incidenceAngle',
  refraction: 'refractionAngle',
  danger: 'danger',
  success: 'success',
};

export function ExperimentReadouts({ draft }: ExperimentDraftProps): ReactElement {
  const { isNarrow, isShort } = useWindowLayout();
  const precision = useAppSelector(selectPrecision);
  const result = draft.experiment.traceInputs(useThrottledDraftValues(draft));
  return (
    <View style={styles.readouts}>
      {result.formatReadouts(precision).map(({ id, tone, ...readout }) => (
        <Statistic
          key={id}
          {...readout}
          variant={isNarrow || isShort ? 'number' : 'numberLarge'}
          color={TONE_COLORS[tone]}
          valueTestID={`experiment-${id}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  readouts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
