import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../component/text/AppText';
import type { ColorName } from '../../../component/theme/colors';
import { SPACING } from '../../../component/theme/tokens';
import type { MediumReadout } from '../../../utils/boundary/boundaryReadout';
import { SPEED_UNIT } from '../../../utils/numbers/formatting';
import { expandUnits } from '../../../utils/speech';

interface ValueRowProps {
  symbol: string;
  /** The spoken form of `symbol`. */
  name: string;
  value: string;
  unit?: string;
  color?: ColorName;
  testID: string;
}

const ValueRow = memo(function ValueRow({
  symbol,
  name,
  value,
  unit = '',
  color,
  testID,
}: ValueRowProps): ReactElement {
  return (
    <View
      accessible
      aria-label={expandUnits(`${name}: ${value} ${unit}`).trim()}
      style={styles.row}
    >
      <AppText variant="symbol" color="textMuted" style={styles.symbol}>
        {symbol}
      </AppText>
      <AppText variant="number" color={color} testID={testID}>
        {value}
      </AppText>
      {unit !== '' && (
        <AppText variant="caption" color="textMuted">
          {unit}
        </AppText>
      )}
    </View>
  );
});

const SIDES = {
  top: { number: 1, subscript: '₁', angleName: 'Angle of incidence', angleColor: 'incidenceAngle' },
  bottom: {
    number: 2,
    subscript: '₂',
    angleName: 'Angle of refraction',
    angleColor: 'refractionAngle',
  },
} as const;

interface MediumValuesProps extends MediumReadout {
  side: keyof typeof SIDES;
  showsWave: boolean;
}

export function MediumValues({ side, showsWave, ...values }: MediumValuesProps): ReactElement {
  const { number, subscript, angleName, angleColor } = SIDES[side];
  const location = `in the ${side} medium`;
  return (
    <>
      <ValueRow
        symbol={`n${subscript}`}
        name={`Index ${location}`}
        value={values.index}
        testID={`lab-n${number}`}
      />
      <ValueRow
        symbol={`θ${subscript}`}
        name={angleName}
        value={values.angle}
        color={angleColor}
        testID={`lab-theta${number}`}
      />
      <ValueRow
        symbol={`v${subscript}`}
        name={`Speed ${location}`}
        value={values.speed}
        unit={SPEED_UNIT}
        testID={`lab-speed${number}`}
      />
      {showsWave && (
        <>
          <ValueRow
            symbol={`λ${subscript}`}
            name={`Wavelength ${location}`}
            value={values.wavelengthNm}
            unit="nm"
            testID={`lab-wavelength${number}`}
          />
          <ValueRow
            symbol={`f${subscript}`}
            name={`Frequency ${location}`}
            value={values.frequencyTHz}
            unit="THz"
            testID={`lab-frequency${number}`}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  symbol: { flexGrow: 1 },
});
