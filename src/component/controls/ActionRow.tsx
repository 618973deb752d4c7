import type { ReactElement } from 'react';
import { Icon, type IconName } from '../text/Icon';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';

interface ActionRowProps {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  testID?: string;
  onPress(): void;
}

/** A row of a card or a menu that performs an action or opens a screen. */
export function ActionRow({
  icon,
  label,
  description,
  isDestructive = false,
  disabled,
  testID,
  onPress,
}: ActionRowProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      disabled={disabled}
      testID={testID}
      onPress={onPress}
    >
      <RowContent icon={icon} label={label} description={description} isDestructive={isDestructive}>
        {!isDestructive && <Icon name="chevron-right" color="textMuted" size={20} />}
      </RowContent>
    </Touchable>
  );
}
