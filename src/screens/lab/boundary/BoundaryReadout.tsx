import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../component/controls/Touchable';
import { useThrottledDraftValues } from '../../../component/hooks/useDraft';
import { Columns } from '../../../component/layout/Columns';
import { Icon } from '../../../component/text/Icon';
import { Statistic } from '../../../component/text/Statistic';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { SPACING } from '../../../component/theme/tokens';
import { useAppSelector } from '../../../store/hooks';
import { selectPrecision } from '../../../store/records/settingsSlice';
import {
  getAngleMarks,
  hasInfraredMedium,
  solveBoundaryInputs,
} from '../../../utils/boundary/boundaryModel';
import { formatBoundaryReadout } from '../../../utils/boundary/boundaryReadout';
import type { AngleMark } from '../../../utils/geometry/boundary/boundaryDiagram';
import { formatAngle } from '../../../utils/numbers/formatting';
import { expandUnits } from '../../../utils/speech';
import { MediumValues } from './MediumValues';
import type { BoundaryDraftProps } from './useBoundaryDraft';

const MARK_LABELS = { critical: 'Critical angle', Brewster: 'Brewster’s angle' };
/** Short enough for both marks to share the footer's row. */
const SHORT_MARK_LABELS = { critical: 'Critical', Brewster: 'Brewster' };

interface MarkButtonProps extends BoundaryDraftProps, AngleMark {
  precision: number;
  hasShortLabel: boolean;
}

/** Shows a notable angle, and sets the angle of incidence to exactly that value. */
const MarkButton = memo(function MarkButton({
  draft,
  name,
  angleDeg,
  tone,
  precision,
  hasShortLabel,
}: MarkButtonProps): ReactElement {
  const styles = useStyles();
  const value = formatAngle(angleDeg, precision);
  return (
    <Touchable
      aria-label={expandUnits(`${MARK_LABELS[name]}: ${value}`)}
      accessibilityHint="Sets the angle of incidence to exactly this angle"
      onPress={() => draft.commitChanges({ incidenceDeg: angleDeg })}
      style={styles.markButton}
    >
      <Statistic
        variant="number"
        label={hasShortLabel ? SHORT_MARK_LABELS[name] : MARK_LABELS[name]}
        value={value}
        color={tone}
        isAccessible={false}
        valueTestID={`lab-${name.toLowerCase()}-angle`}
      />
      <Icon name="target" color={tone} size={18} />
    </Touchable>
  );
});

export function BoundaryReadout({ draft }: BoundaryDraftProps): ReactElement {
  const styles = useStyles();
  const inputs = useThrottledDraftValues(draft);
  const precision = useAppSelector(selectPrecision);
  const result = solveBoundaryInputs(inputs);
  const readout = formatBoundaryReadout(inputs, result, precision);
  const { showWavefronts, showWavelengthControl, showPolarizationControl } = inputs.options;
  const showsWave = (showWavefronts || showWavelengthControl) && !hasInfraredMedium(inputs);

  return (
    <>
      <Columns>
        <MediumValues side="top" showsWave={showsWave} {...readout.top} />
        <MediumValues side="bottom" showsWave={showsWave} {...readout.bottom} />
      </Columns>
      <View style={styles.footer}>
        <View style={styles.footerColumn}>
          <Statistic
            variant="number"
            label="Reflected"
            value={readout.reflected}
            valueTestID="lab-reflectance"
          />
        </View>
        <View style={styles.footerColumn}>
          <Statistic
            variant="number"
            label="Transmitted"
            value={readout.transmitted}
            valueTestID="lab-transmittance"
          />
        </View>
        {getAngleMarks(inputs, result).map(mark => (
          <MarkButton
            key={mark.name}
            draft={draft}
            precision={precision}
            hasShortLabel={showPolarizationControl}
            {...mark}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.md,
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  footerColumn: { flexGrow: 1, minWidth: 72 },
  markButton: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
