import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../component/controls/Touchable';
import { useThrottledDraftValues } from '../../../component/hooks/useDraft';
import { Icon } from '../../../component/text/Icon';
import { Statistic } from '../../../component/text/Statistic';
import { SPACING } from '../../../component/theme/tokens';
import { useAppSelector } from '../../../store/hooks';
import { selectPrecision } from '../../../store/records/settingsSlice';
import {
  getAngleMarks,
  solveBoundaryInputs,
} from '../../../utils/simulations/boundary/boundaryModel';
import type { AngleMark } from '../../../utils/simulations/boundary/boundaryDiagram';
import { formatAngle } from '../../../utils/text/formatting';
import { expandUnits } from '../../../utils/text/speech';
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

export function MarkButtons({ draft }: BoundaryDraftProps): ReactElement[] {
  const inputs = useThrottledDraftValues(draft);
  const precision = useAppSelector(selectPrecision);
  return getAngleMarks(inputs, solveBoundaryInputs(inputs)).map(mark => (
    <MarkButton
      key={mark.name}
      draft={draft}
      precision={precision}
      hasShortLabel={inputs.options.showPolarizationControl}
      {...mark}
    />
  ));
}

const styles = StyleSheet.create({
  markButton: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
