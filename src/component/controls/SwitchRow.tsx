import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../text/Icon';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII } from '../theme/tokens';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  icon: IconName;
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch whose touch target and accessibility element is the whole row. */
export function SwitchRow({
  icon,
  label,
  description,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
    >
      <RowContent icon={icon} label={label} description={description}>
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]} />
        </View>
      </RowContent>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { width: 48, padding: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: RADII.pill, backgroundColor: colors.textMuted },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
