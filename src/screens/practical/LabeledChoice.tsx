import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../component/controls/SegmentedControl';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';

/** A `SegmentedControl` whose label is visible. */
export function LabeledChoice<Value extends string | number>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactElement {
  return (
    <View style={styles.choice}>
      <AppText aria-hidden variant="caption" color="textMuted">
        {props.label}
      </AppText>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: SPACING.xs },
});
