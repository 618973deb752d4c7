import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { SPACING } from '../../component/theme/tokens';

/** As fractions of the window's height. */
const CANVAS_HEIGHTS = { phone: 0.335, tablet: 0.43 };
const MIN_CANVAS_HEIGHT = 230;

interface MysteryLayoutProps {
  canvas: ReactNode;
  /** The controls and the graph. */
  children: ReactNode;
  /** Beside `children` on a tablet in portrait, and otherwise under them. */
  table: ReactNode;
}

/**
 * In portrait the canvas scrolls with the page, so that the protractor stays in view above the
 * keyboard and the table can fill the screen. In landscape the canvas is beside the page.
 */
export function MysteryLayout({ canvas, children, table }: MysteryLayoutProps): ReactElement {
  const { height } = useWindowDimensions();
  const { isLandscape, isTablet } = useWindowLayout();
  const hasTwoColumns = isTablet && !isLandscape;
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  const canvasHeight = height * CANVAS_HEIGHTS[isTablet ? 'tablet' : 'phone'];
  return (
    <View style={styles.container}>
      {isLandscape && <View style={styles.sideCanvas}>{canvas}</View>}
      <View style={isLandscape ? styles.sidePage : styles.column}>
        <ScrollPage contentContainerStyle={styles.page}>
          {!isLandscape && (
            <View style={{ height: Math.max(MIN_CANVAS_HEIGHT, canvasHeight) }}>{canvas}</View>
          )}
          <View style={hasTwoColumns ? styles.columns : styles.stack}>
            <View style={columnStyle}>{children}</View>
            <View style={columnStyle}>{table}</View>
          </View>
        </ScrollPage>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  sideCanvas: { flex: 1, paddingLeft: SPACING.md, paddingBottom: SPACING.md },
  sidePage: { width: '50%', minWidth: 310, maxWidth: 420 },
  page: { maxWidth: '100%', gap: SPACING.sm },
  stack: { gap: SPACING.sm },
  columns: { flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1 },
});
