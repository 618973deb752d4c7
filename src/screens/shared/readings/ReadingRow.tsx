import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../component/controls/IconButton';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { SPACING } from '../../../component/theme/tokens';
import type { AngleField, MeasurementMethod, Reading } from '../../../types/practical';
import { getMeasurement } from '../../../utils/practical/analyzeReadings';
import {
  ANGLE_SYMBOLS,
  findAngleError,
  formatComputedValues,
} from '../../../utils/practical/rowText';
import { AngleInput } from './AngleInput';
import { RowFooter } from './RowFooter';
import { TableLine } from './TableLine';
import type { RowActions } from './useReadingsEditor';

const ANGLE_NAMES: Record<AngleField, string> = {
  incidenceText: 'incidence',
  refractionText: 'refraction',
};
const VALUE_NAMES = ['Sine of incidence', 'sine of refraction', 'index'];

interface ReadingRowProps {
  rowIndex: number;
  reading: Reading;
  method: MeasurementMethod;
  isOutlier: boolean;
  /** The number of computed columns that are shown. */
  valueCount: number;
  /** The blank row after the last reading has no menu. */
  menuState: 'none' | 'closed' | 'open';
  actions: RowActions;
  /** Receives null to close the open menu. */
  onOpenMenu(rowIndex: number | null): void;
}

export const ReadingRow = memo(function ReadingRow({
  rowIndex,
  reading,
  method,
  isOutlier,
  valueCount,
  menuState,
  actions,
  onOpenMenu,
}: ReadingRowProps): ReactElement {
  const styles = useStyles();
  const { isNarrow, isShort } = useWindowLayout();
  const [focusedField, setFocusedField] = useState<AngleField | null>(null);
  const rowNumber = rowIndex + 1;
  const isMenuOpen = menuState === 'open';
  const measurement = getMeasurement(reading, method);
  const values = formatComputedValues(measurement).slice(0, valueCount);
  // A half-typed angle is usually far from the line.
  const isFlagged = isOutlier && focusedField === null;

  function renderInput(field: AngleField, focusNext: () => void): ReactElement {
    return (
      <AngleInput
        ref={input => actions.registerInput(rowIndex, field, input)}
        aria-label={`Reading ${rowNumber}, angle of ${ANGLE_NAMES[field]}`}
        testID={`reading-${rowNumber}-${ANGLE_NAMES[field]}`}
        value={reading[field]}
        placeholder={ANGLE_SYMBOLS[field]}
        isFocused={focusedField === field}
        isInvalid={findAngleError(reading, field, focusedField) !== null}
        isExcluded={reading.isExcluded}
        onChangeText={text => actions.changeText(rowIndex, field, text)}
        onFocus={() => setFocusedField(field)}
        onBlur={() => {
          setFocusedField(currentField => (currentField === field ? null : currentField));
          actions.endTextEdit();
        }}
        onNext={focusNext}
      />
    );
  }

  const menuButton = (
    <IconButton
      icon={isMenuOpen ? 'chevron-up' : 'dots-vertical'}
      label={`${isMenuOpen ? 'Hide options' : 'Options'} for reading ${rowNumber}`}
      color="textMuted"
      onPress={() => onOpenMenu(isMenuOpen ? null : rowIndex)}
    />
  );
  return (
    <View style={[styles.row, isFlagged && styles.flagged]}>
      <TableLine
        values={values}
        valuesLabel={
          measurement
            ? values.map((value, index) => `${VALUE_NAMES[index]} ${value}`).join(', ')
            : undefined
        }
        valueVariant={isNarrow || isShort ? 'footnote' : 'body'}
        valueColor={measurement === null || reading.isExcluded ? 'textMuted' : 'text'}
        button={menuState !== 'none' && menuButton}
      >
        {renderInput('incidenceText', () => actions.focusInput(rowIndex, 'refractionText'))}
        {renderInput('refractionText', () => actions.focusInput(rowIndex + 1, 'incidenceText'))}
      </TableLine>
      <RowFooter
        rowNumber={rowNumber}
        reading={reading}
        focusedField={focusedField}
        isFlagged={isFlagged}
        isAlongNormal={measurement?.status === 'alongNormal'}
        isMenuOpen={isMenuOpen}
        onToggleExclusion={() => {
          onOpenMenu(null);
          actions.toggleExclusion(rowIndex);
        }}
        onDelete={() => {
          onOpenMenu(null);
          actions.deleteReading(rowIndex);
        }}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingLeft: SPACING.md,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  flagged: { paddingLeft: SPACING.sm, borderLeftWidth: SPACING.xs, borderLeftColor: colors.danger },
}));
