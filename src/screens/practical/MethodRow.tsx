import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionRow } from '../../component/controls/ActionRow';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { SPACING } from '../../component/theme/tokens';
import type { MeasurementMethod } from '../../types/practical';
import { describeDirection } from '../../utils/practical/resultText';

/** States how the table's angles are interpreted. */
export function MethodRow({
  method,
  onPress,
}: {
  method: MeasurementMethod;
  onPress(): void;
}): ReactElement {
  return (
    <View style={useStyles().row}>
      <ActionRow
        icon="angle-acute"
        label={describeDirection(method)}
        description={`Angles from the ${method.angleReference}`}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { paddingHorizontal: SPACING.md, borderBottomWidth: 1, borderColor: colors.border },
}));
