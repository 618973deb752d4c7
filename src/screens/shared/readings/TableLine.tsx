import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { AppText, type TextVariant } from '../../../component/text/AppText';
import type { ColorName } from '../../../component/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../../component/theme/tokens';

interface TableLineProps {
  /** The cells of the two angles. */
  children: ReactNode;
  /** The text of the computed columns. */
  values: readonly string[];
  /** Screen readers skip `values` without it. */
  valuesLabel?: string;
  valueVariant: TextVariant;
  valueColor: ColorName;
  button?: ReactNode;
}

/** The columns of the readings table. With large text the computed ones wrap to a second line. */
export function TableLine({
  children,
  values,
  valuesLabel,
  valueVariant,
  valueColor,
  button,
}: TableLineProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  const valueCells = (
    <View
      accessible={valuesLabel !== undefined}
      aria-hidden={valuesLabel === undefined}
      aria-label={valuesLabel}
      style={[styles.row, hasLargeText ? styles.wrappedValues : styles.values]}
    >
      {values.map((value, index) => (
        <AppText
          key={index}
          variant={valueVariant}
          color={valueColor}
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </AppText>
      ))}
    </View>
  );
  return (
    <View>
      <View style={styles.row}>
        {Children.map(children, child => (
          <View style={styles.angle}>{child}</View>
        ))}
        {!hasLargeText && valueCells}
        <View style={styles.button}>{button}</View>
      </View>
      {hasLargeText && valueCells}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  angle: { flex: 1, marginRight: SPACING.xs },
  values: { flex: 2.7 },
  wrappedValues: { paddingBottom: SPACING.xs },
  value: { flex: 1, textAlign: 'center', fontVariant: ['tabular-nums'] },
  button: { width: MIN_TOUCH_SIZE },
});
