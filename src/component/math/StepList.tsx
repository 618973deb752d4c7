import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Step } from '../../types/formula';
import { AppText } from '../text/AppText';
import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '../theme/tokens';
import { Formula } from './Formula';

/** With less available space than this beside its label, a formula goes under it. */
const MIN_FORMULA_WIDTH = 200;
/** A fraction cannot wrap, and at a larger font scale the longest ones are wider than a phone. */
const MAX_FONT_SCALE = 1.5;

interface StepListProps {
  steps: readonly Step[];
  resultColor?: ColorName;
}

interface StepRowProps extends Step {
  stepNumber: number;
  resultColor?: ColorName;
}

const StepRow = memo(function StepRow({
  stepNumber,
  label,
  notation,
  resultColor,
}: StepRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.step}>
      <View accessible aria-label={`Step ${stepNumber}: ${label}`} style={styles.heading}>
        <View style={styles.badge}>
          <AppText variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {stepNumber}
          </AppText>
        </View>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      </View>
      <View style={[styles.formula, { flexBasis: MIN_FORMULA_WIDTH * fontScale }]}>
        <Formula notation={notation} resultColor={resultColor} maxFontScale={MAX_FONT_SCALE} />
      </View>
    </View>
  );
});

/** The numbered steps of a worked solution. It has no frame or padding of its own. */
export function StepList({ steps, resultColor }: StepListProps): ReactElement {
  return (
    <View style={useStyles().list}>
      {steps.map((step, index) => (
        <StepRow key={index} stepNumber={index + 1} resultColor={resultColor} {...step} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: SPACING.lg },
  step: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  heading: { minWidth: 96, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  badge: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  formula: { flexGrow: 1, flexShrink: 1 },
}));
