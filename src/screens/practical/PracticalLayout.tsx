import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { PageFooter } from '../../component/layout/PageFooter';
import { ScrollPage } from '../../component/layout/ScrollPage';

interface PracticalLayoutProps {
  graph: ReactNode;
  table: ReactNode;
  /** The comparison and the working. */
  report: ReactNode;
  /** Fixed under the table's column, unless large text would make them cover much of it. */
  buttons: ReactNode;
}

/** One scrolling column, or the results beside the table in a wide window. */
export function PracticalLayout({
  graph,
  table,
  report,
  buttons,
}: PracticalLayoutProps): ReactElement {
  const { isWide, hasLargeText } = useWindowLayout();
  return (
    <View style={styles.columns}>
      {isWide && (
        <View style={styles.column}>
          <ScrollPage enabled={false} contentContainerStyle={styles.results}>
            {graph}
            {report}
          </ScrollPage>
        </View>
      )}
      <View style={isWide ? styles.sideColumn : styles.column}>
        <ScrollPage>
          {!isWide && graph}
          {table}
          {hasLargeText && buttons}
          {!isWide && report}
        </ScrollPage>
        {!hasLargeText && <PageFooter>{buttons}</PageFooter>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  sideColumn: { width: '50%', maxWidth: 390 },
  results: { maxWidth: '100%', paddingRight: 0 },
});
