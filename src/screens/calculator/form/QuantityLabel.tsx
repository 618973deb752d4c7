import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Formula } from '../../../component/math/Formula';
import { AppText, TEXT_VARIANTS } from '../../../component/text/AppText';
import { SPACING } from '../../../component/theme/tokens';
import type { Quantity } from '../../../types/formula';
import { capitalizeFirstLetter } from '../../../utils/text/text';

/** A typeset symbol and a name. The field around it carries the accessible name. */
export const QuantityLabel = memo(function QuantityLabel({
  symbol,
  name,
}: Pick<Quantity, 'symbol' | 'name'>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View aria-hidden style={[styles.row, { gap: SPACING.xs * fontScale }]}>
      {symbol !== '' && (
        <View>
          <Formula notation={symbol} size={TEXT_VARIANTS.body.fontSize} color="textMuted" />
        </View>
      )}
      <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.name}>
        {symbol === '' ? capitalizeFirstLetter(name) : name}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  // The margin gives the row the height of a caption, although the symbol's line is taller.
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: -2 },
  name: { flexShrink: 1 },
});
