import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { SPACING } from '../../../component/theme/tokens';
import type { FormValues } from '../../../types/calculator';
import { useAppNavigation } from '../../shared/useAppNavigation';

export function PaperViewLink({ form }: { form: FormValues }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <PillButton
        variant="link"
        icon="file-outline"
        label="Paper view"
        onPress={() => navigation.navigate('PaperView', { calculatorForm: form })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', marginBottom: -SPACING.sm },
});
