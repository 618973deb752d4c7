import type { Key, ReactElement, ReactNode } from 'react';
import { Platform, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { SimulationLayout } from '../../../component/layout/SimulationLayout';
import type { ToolbarItem } from '../../../component/layout/Toolbar';
import { CANVAS_COLORS } from '../../../component/theme/colors';
import { ThemeProvider } from '../../../component/theme/ThemeProvider';
import { SPACING } from '../../../component/theme/tokens';
import { useAppNavigation } from '../useAppNavigation';
import { ActionLinks } from './ActionLinks';
import { ChartsCard } from './ChartsCard';
import { PresentationValues } from './PresentationValues';
import { SimulationCanvas } from './SimulationCanvas';
import { SimulationFields } from './SimulationFields';
import { SimulationNotes } from './SimulationNotes';
import { SimulationToolbar } from './SimulationToolbar';
import { TableCards } from './TableCards';
import type { SimulationDraftProps } from './useSimulationDraft';

const TEST_ID_PREFIX = 'presentation';

interface PresentationProps extends SimulationDraftProps {
  /** Shown in the toolbar, before Leave. */
  navigationItems?: readonly ToolbarItem[];
  /** A change remounts the canvas and the controls, but not `header` and `footer`. */
  contentKey: Key;
  header?: ReactNode;
  footer?: ReactNode;
  /** See `MoreSheet`. */
  onReset?(): void;
}

/** A simulation that fills the screen, with its givens and results. It is dark in both themes. */
export function Presentation({
  draft,
  navigationItems = [],
  contentKey,
  header,
  footer,
  onReset,
}: PresentationProps): ReactElement {
  const navigation = useAppNavigation();
  const { isSmall, isShort, isTablet, hasLargeText } = useWindowLayout();
  const hasChart = draft.committedValues.charts.length > 0;
  const values = <PresentationValues draft={draft} testIDPrefix={TEST_ID_PREFIX} />;
  const notes = draft.definition.hasNotes && <SimulationNotes draft={draft} />;
  // Where the notes would leave the canvas too little height, they scroll with the controls.
  const areNotesFixed = !isSmall && !hasLargeText;
  return (
    <ThemeProvider preference="dark">
      {Platform.OS === 'android' && <StatusBar hidden />}
      <SafeAreaView style={styles.screen}>
        {header}
        <SimulationLayout
          key={contentKey}
          canvas={
            <>
              <SimulationCanvas
                draft={draft}
                // The labels of the presentation variant would cover a small canvas.
                variant={isSmall ? 'standard' : 'presentation'}
                testIDPrefix={TEST_ID_PREFIX}
              />
              {areNotesFixed && notes}
              {!isShort && !isTablet && values}
            </>
          }
          minCanvasSize={isSmall && header ? 'large' : 'largest'}
          results={
            <>
              {isTablet && values}
              {hasChart && <ChartsCard draft={draft} />}
            </>
          }
          revealsResults={hasChart}
          footer={
            <>
              {!areNotesFixed && notes}
              <TableCards draft={draft} />
            </>
          }
          toolbar={
            <>
              {isShort && <View style={styles.sideValues}>{values}</View>}
              <SimulationToolbar
                draft={draft}
                navigationItems={[
                  ...navigationItems,
                  {
                    icon: 'arrow-collapse',
                    label: 'Leave',
                    spokenLabel: 'Leave presentation',
                    onPress: navigation.goBack,
                  },
                ]}
                onReset={onReset}
              />
            </>
          }
        >
          <SimulationFields draft={draft} hasStepButtons testIDPrefix={TEST_ID_PREFIX} />
          <ActionLinks draft={draft} />
        </SimulationLayout>
        {footer}
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: CANVAS_COLORS.background },
  sideValues: { paddingHorizontal: SPACING.sm },
});
