import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACED_ROW_STYLE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  /** A short status at the end of the row, such as "2 of 50". */
  detail?: string;
}

export function SectionHeading({ title, detail }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...SPACED_ROW_STYLE, paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
