import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { AppText } from '../../component/text/AppText';
import { Notice } from '../../component/text/Notice';
import { SPACING } from '../../component/theme/tokens';
import type { Diagnosis } from '../../types/practice';

/** Several `diagnoses` are presented as alternatives. */
export function DiagnosisList({ diagnoses }: { diagnoses: readonly Diagnosis[] }): ReactElement {
  const quantifier = diagnoses.length === 2 ? 'Either' : 'Any';
  const heading = diagnoses.length > 1 ? `${quantifier} of these mistakes gives your answer` : null;
  const spokenText = diagnoses.map(({ title, message }) => `${title}. ${message}`).join(' Or: ');
  useAnnouncement(heading === null ? spokenText : `${heading}. ${spokenText}`);
  return (
    <View style={styles.list}>
      {heading !== null && (
        <AppText variant="bodyStrong" style={styles.heading}>
          {heading}
        </AppText>
      )}
      {diagnoses.map(({ title, message }) => (
        <Notice key={title} tone="warning" title={title} message={message} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  heading: { paddingHorizontal: SPACING.xs },
});
