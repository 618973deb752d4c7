import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { AppText } from '../../../component/text/AppText';
import { ErrorText } from '../../../component/text/ErrorText';
import { SPACING } from '../../../component/theme/tokens';
import type { AngleField, Reading } from '../../../types/practical';
import { createRowNote, findAngleError } from '../../../utils/practical/rowText';

interface RowFooterProps {
  rowNumber: number;
  reading: Reading;
  focusedField: AngleField | null;
  isFlagged: boolean;
  isAlongNormal: boolean;
  isMenuOpen: boolean;
  onToggleExclusion(): void;
  onDelete(): void;
}

/** A reading's error or note, and its actions. Renders nothing when there are none. */
export function RowFooter({
  rowNumber,
  reading,
  focusedField,
  isFlagged,
  isAlongNormal,
  isMenuOpen,
  onToggleExclusion,
  onDelete,
}: RowFooterProps): ReactElement | null {
  const error =
    findAngleError(reading, 'incidenceText', focusedField) ??
    findAngleError(reading, 'refractionText', focusedField) ??
    (isFlagged ? 'Far from the line. It still counts.' : null);
  const note = createRowNote(reading, isAlongNormal);
  const exclusionLabel = reading.isExcluded ? 'Include' : 'Exclude';
  if (error === null && note === null && !isMenuOpen) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <View style={styles.message}>
        {error === null ? (
          <AppText variant="footnote" color="textMuted">
            {note}
          </AppText>
        ) : (
          <ErrorText message={error} />
        )}
      </View>
      {(isMenuOpen || isFlagged || reading.isExcluded) && (
        <View style={styles.buttons}>
          <PillButton
            variant="neutral"
            icon={reading.isExcluded ? 'eye-outline' : 'eye-off-outline'}
            label={exclusionLabel}
            spokenLabel={`${exclusionLabel} reading ${rowNumber}`}
            onPress={onToggleExclusion}
          />
          {isMenuOpen && (
            <PillButton
              variant="neutral"
              icon="trash-can-outline"
              label="Delete"
              spokenLabel={`Delete reading ${rowNumber}`}
              onPress={onDelete}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingRight: SPACING.md,
  },
  message: { flexGrow: 1, flexBasis: 150, paddingBottom: SPACING.xs },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
});
