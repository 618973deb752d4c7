import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Card } from '../../component/layout/Card';
import { Screen } from '../../component/layout/Screen';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { SPACING } from '../../component/theme/tokens';
import { CALCULATOR_TARGET_ID } from '../../store/inputs/lessonTaskSlice';
import { FORMULA_TOPICS } from '../../utils/formulas/formulaTopics';
import { LessonTaskBar } from '../shared/LessonTaskBar';
import { CalculatorProvider } from './CalculatorProvider';
import { CalculatorForm } from './form/CalculatorForm';
import { FormulaList } from './form/FormulaList';
import { FormulaPicker } from './form/FormulaPicker';
import { HistoryList } from './history/HistoryList';
import { SaveCalculationButton } from './history/SaveCalculationButton';
import { PracticeCard } from './solution/PracticeCard';
import { SolutionNoticeCard } from './solution/SolutionNoticeCard';
import { SolutionCard } from './solution/SolutionCard';

/** Two columns, each as wide as a phone, at the default font scale. */
const TWO_COLUMN_MIN_WIDTH = 740;
const SIDEBAR_WIDTH = 280;

export function CalculatorScreen(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { isTablet, hasLargeText } = useWindowLayout();
  const hasSidebar = isTablet && !hasLargeText;
  const contentWidth = hasSidebar ? width - SIDEBAR_WIDTH : width;
  const hasTwoColumns = contentWidth / fontScale >= TWO_COLUMN_MIN_WIDTH;
  const solutionDetails = (
    <>
      <SolutionNoticeCard />
      <SolutionCard />
    </>
  );

  return (
    <CalculatorProvider>
      <Screen title="Calculator" titleAccessory={<FormulaPicker />}>
        <LessonTaskBar targetId={CALCULATOR_TARGET_ID} />
        <View style={styles.columns}>
          {hasSidebar && (
            <View style={styles.sidebar}>
              <ScrollPage enabled={false} contentContainerStyle={styles.sidebarContent}>
                <Card padding="none" style={styles.sidebarCard}>
                  <FormulaList topics={FORMULA_TOPICS} testID="calculator-sidebar" isStacked />
                </Card>
              </ScrollPage>
            </View>
          )}
          <View style={styles.column}>
            <HistoryList>
              <CalculatorForm />
              {!hasTwoColumns && solutionDetails}
              <SaveCalculationButton />
              <PracticeCard />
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
  sidebar: { width: SIDEBAR_WIDTH },
  sidebarContent: { paddingRight: 0 },
  sidebarCard: { padding: SPACING.xs },
  solutionContent: { paddingLeft: 0 },
});
