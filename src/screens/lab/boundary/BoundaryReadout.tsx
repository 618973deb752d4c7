import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Columns } from '../../../component/layout/Columns';
import { Statistic } from '../../../component/text/Statistic';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { SPACING } from '../../../component/theme/tokens';
import { useAppSelector } from '../../../store/hooks';
import { selectPrecision } from '../../../store/records/settingsSlice';
import {
  hasInfraredMedium,
  solveBoundaryInputs,
} from '../../../utils/simulations/boundary/boundaryModel';
import { formatBoundaryReadout } from '../../../utils/simulations/boundary/boundaryReadout';
import { LiveReadoutProvider, LiveValue } from './LiveReadout';
import { MarkButtons } from './MarkButtons';
import { MediumValues } from './MediumValues';
import type { BoundaryDraftProps } from './useBoundaryDraft';

export function BoundaryReadout({ draft }: BoundaryDraftProps): ReactElement {
  const styles = useStyles();
  const inputs = draft.committedValues;
  const precision = useAppSelector(selectPrecision);
  const readout = formatBoundaryReadout(inputs, solveBoundaryInputs(inputs), precision);
  const { showWavefronts, showWavelengthControl } = inputs.options;
  const showsWave = (showWavefronts || showWavelengthControl) && !hasInfraredMedium(inputs);

  return (
    <LiveReadoutProvider draft={draft}>
      <Columns>
        <MediumValues side="top" showsWave={showsWave} values={readout.top} />
        <MediumValues side="bottom" showsWave={showsWave} values={readout.bottom} />
      </Columns>
      <View style={styles.footer}>
        <View style={styles.footerColumn}>
          <Statistic
            variant="number"
            label="Reflected"
            value={readout.reflected}
            valueTestID="lab-reflectance"
          >
            <LiveValue selectValue={live => live.reflected} />
          </Statistic>
        </View>
        <View style={styles.footerColumn}>
          <Statistic
            variant="number"
            label="Transmitted"
            value={readout.transmitted}
            valueTestID="lab-transmittance"
          >
            <LiveValue selectValue={live => live.transmitted} />
          </Statistic>
        </View>
        <MarkButtons draft={draft} />
      </View>
    </LiveReadoutProvider>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  footerColumn: { flexGrow: 1, minWidth: 72 },
}));
