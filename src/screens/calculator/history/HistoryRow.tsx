import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Touchable } from '../../../component/controls/Touchable';
import { Formula } from '../../../component/math/Formula';
import { AppText } from '../../../component/text/AppText';
import { Icon } from '../../../component/text/Icon';
import { SPACING } from '../../../component/theme/tokens';
import { useAppDispatch } from '../../../store/hooks';
import { calculatorLoaded } from '../../../store/inputs/calculatorSlice';
import type { Calculation } from '../../../types/records';
import { getCalculationInputs } from '../../../utils/formulas/calculations';
import { summarizeProblem } from '../../../utils/formulas/summarizeProblem';
import { useRecordDate } from '../../shared/useRecordDate';
import { NotSavedMark, useNotSavedSuffix } from '../../shared/storage/NotSavedMark';
import { SwipeToDelete } from './SwipeToDelete';

const DELETE_ACTION = { name: 'delete', label: 'Delete' };

interface HistoryRowProps {
  calculation: Calculation;
  onDelete(calculation: Calculation): Promise<void>;
}

export const HistoryRow = memo(function HistoryRow({
  calculation,
  onDelete,
}: HistoryRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const notSavedSuffix = useNotSavedSuffix('calculations', calculation.id);
  const inputs = getCalculationInputs(calculation);
  const { symbol, outcome, warning, knownValues, spokenSummary } = summarizeProblem(inputs);
  const date = useRecordDate(calculation.createdAt);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === DELETE_ACTION.name) {
      onDelete(calculation);
    }
  }

  return (
    // The key keeps a recycled row from inheriting the swipe of the calculation that it showed.
    <SwipeToDelete key={calculation.id} onDelete={() => onDelete(calculation)}>
      <Touchable
        aria-label={`${spokenSummary}. ${date}${notSavedSuffix}`}
        accessibilityHint="Reloads the calculation"
        accessibilityActions={[DELETE_ACTION]}
        onAccessibilityAction={handleAccessibilityAction}
        testID={`calculator-history-row-${calculation.id}`}
        onPress={() => dispatch(calculatorLoaded(inputs))}
        style={styles.row}
      >
        <View aria-hidden style={styles.line}>
          {symbol !== null && <Formula notation={symbol} />}
          <AppText
            variant="number"
            color={symbol === null ? 'danger' : 'text'}
            style={styles.outcome}
          >
            {outcome}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {date}
          </AppText>
        </View>
        {warning !== undefined && (
          <View style={styles.warning}>
            <Icon name="alert-outline" color="accentText" size={14} />
            <AppText variant="footnoteStrong" color="accentText" style={styles.outcome}>
              {warning}
            </AppText>
          </View>
        )}
        <AppText variant="footnote" color="textMuted">
          {knownValues}
        </AppText>
        <NotSavedMark collectionName="calculations" recordId={calculation.id} />
      </Touchable>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  warning: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  outcome: { flexGrow: 1, flexShrink: 1 },
});
