import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '../../component/layout/Screen';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { useAppSelector } from '../../store/hooks';
import { selectCalculatorResetCount } from '../../store/inputs/calculatorSlice';
import { CalculatorProvider } from './CalculatorProvider';
import { CalculatorForm } from './form/CalculatorForm';
import { FormulaPicker } from './form/FormulaPicker';
import { HistoryList } from './history/HistoryList';
import { SaveCalculationButton } from './history/SaveCalculationButton';
import { SolutionRemark } from './working/SolutionRemark';
import { WorkingCard } from './working/WorkingCard';

/** Two columns, each as wide as a phone, at the default font scale. */
const TWO_COLUMN_MIN_WIDTH = 740;

export function CalculatorScreen(): ReactElement {
  const resetCount = useAppSelector(selectCalculatorResetCount);
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= TWO_COLUMN_MIN_WIDTH;
  const working = (
    <>
      <SolutionRemark />
      <WorkingCard />
    </>
  );

  return (
    <CalculatorProvider key={resetCount}>
      <Screen title="Calculator" titleAccessory={<FormulaPicker />}>
        <View style={styles.columns}>
          <View style={styles.column}>
            <HistoryList>
              <CalculatorForm />
              {!hasTwoColumns && working}
              <SaveCalculationButton />
            </HistoryList>
          </View>
          {hasTwoColumns && (
            <View style={styles.column}>
              <ScrollPage enabled={false} contentContainerStyle={styles.sideContent}>
                {working}
              </ScrollPage>
            </View>
          )}
        </View>
      </Screen>
    </CalculatorProvider>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  sideContent: { paddingLeft: 0 },
});
