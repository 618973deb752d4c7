import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Screen } from '../../component/layout/Screen';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { CALCULATOR_TARGET_ID } from '../../store/inputs/lessonTaskSlice';
import { LessonTaskBar } from '../shared/LessonTaskBar';
import { CalculatorProvider } from './CalculatorProvider';
import { CalculatorForm } from './form/CalculatorForm';
import { FormulaPicker } from './form/FormulaPicker';
import { HistoryList } from './history/HistoryList';
import { SaveCalculationButton } from './history/SaveCalculationButton';
import { SolutionCard } from './solution/SolutionCard';
import { SolutionLinks } from './solution/SolutionLinks';
import { SolutionNoticeCard } from './solution/SolutionNoticeCard';

/** Two columns, each as wide as a phone, at the default font scale. */
const TWO_COLUMN_MIN_WIDTH = 740;

export function CalculatorScreen(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { isLandscape } = useWindowLayout();
  const hasTwoColumns = isLandscape && width / fontScale >= TWO_COLUMN_MIN_WIDTH;
  const solutionDetails = (
    <>
      <SolutionNoticeCard />
      <SolutionCard />
    </>
  );

  return (
    <CalculatorProvider>
      <Screen
        title="Calculator"
        titleAccessory={<FormulaPicker />}
        hasReadableWidth={!hasTwoColumns}
      >
        <LessonTaskBar targetId={CALCULATOR_TARGET_ID} />
        <View style={styles.columns}>
          <View style={styles.column}>
            <HistoryList>
              <CalculatorForm />
              {!hasTwoColumns && solutionDetails}
              <SaveCalculationButton />
              <SolutionLinks />
            </HistoryList>
          </View>
          {hasTwoColumns && (
            <View style={styles.column}>
              <ScrollPage enabled={false} contentContainerStyle={styles.solutionContent}>
                {solutionDetails}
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
  solutionContent: { paddingLeft: 0 },
});
