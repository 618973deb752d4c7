import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../component/text/AppText';
import type { ColorName } from '../../../component/theme/colors';
import { SPACING } from '../../../component/theme/tokens';
import type { MediumReadout } from '../../../utils/simulations/boundary/boundaryReadout';
import { SPEED_UNIT } from '../../../utils/text/formatting';
import { expandUnits } from '../../../utils/text/speech';
import { LiveValue } from './LiveReadout';

interface SideProps {
  side: 'top' | 'bottom';
  values: MediumReadout;
}

interface ValueRowProps extends SideProps {
  symbol: string;
  /** The spoken form of `symbol`. */
  name: string;
  quantity: keyof MediumReadout;
  unit?: string;
  color?: ColorName;
  testID: string;
}

function ValueRow({
  symbol,
  name,
  side,
  values,
  quantity,
  unit = '',
  color,
  testID,
}: ValueRowProps): ReactElement {
  return (
    <View
      accessible
      aria-label={expandUnits(`${name}: ${values[quantity]} ${unit}`).trim()}
      style={styles.row}
    >
      <AppText variant="symbol" color="textMuted" style={styles.symbol}>
        {symbol}
      </AppText>
      <AppText variant="number" color={color} testID={testID}>
        <LiveValue selectValue={live => live[side][quantity]} />
      </AppText>
      {unit !== '' && (
        <AppText variant="caption" color="textMuted">
          {unit}
        </AppText>
      )}
    </View>
  );
}

const SIDES = {
  top: { number: 1, subscript: '₁', angleName: 'Angle of incidence', angleColor: 'incidenceAngle' },
  bottom: {
    number: 2,
    subscript: '₂',
    angleName: 'Angle of refraction',
    angleColor: 'refractionAngle',
  },
} as const;

interface MediumValuesProps extends SideProps {
  showsWave: boolean;
}

export function MediumValues({ showsWave, ...rowProps }: MediumValuesProps): ReactElement {
  const { side } = rowProps;
  const { number, subscript, angleName, angleColor } = SIDES[side];
  const location = `in the ${side} medium`;
  return (
    <>
      <ValueRow
        {...rowProps}
        symbol={`n${subscript}`}
        name={`Index ${location}`}
        quantity="index"
        testID={`lab-n${number}`}
      />
      <ValueRow
        {...rowProps}
        symbol={`θ${subscript}`}
        name={angleName}
        quantity="angle"
        color={angleColor}
        testID={`lab-theta${number}`}
      />
      <ValueRow
        {...rowProps}
        symbol={`v${subscript}`}
        name={`Speed ${location}`}
        quantity="speed"
        unit={SPEED_UNIT}
        testID={`lab-speed${number}`}
      />
      {showsWave && (
        <>
          <ValueRow
            {...rowProps}
            symbol={`λ${subscript}`}
            name={`Wavelength ${location}`}
            quantity="wavelengthNm"
            unit="nm"
            testID={`lab-wavelength${number}`}
          />
          <ValueRow
            {...rowProps}
            symbol={`f${subscript}`}
            name={`Frequency ${location}`}
            quantity="frequencyTHz"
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
