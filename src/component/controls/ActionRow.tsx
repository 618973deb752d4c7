import type { ReactElement } from 'react';
import { Icon, type IconName } from '../text/Icon';
import { RowContent } from './RowContent';
import { Touchable, type PressProps } from './Touchable';

export interface ActionRowProps extends PressProps {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
}

/** A row of a card or a menu that performs an action or opens a screen. */
export function ActionRow({
  icon,
  label,
  description,
  isDestructive = false,
  ...pressProps
}: ActionRowProps): ReactElement {
  return (
    <Touchable aria-label={label} accessibilityHint={description} {...pressProps}>
      <RowContent icon={icon} label={label} description={description} isDestructive={isDestructive}>
        {!isDestructive && <Icon name="chevron-right" color="textMuted" size={20} />}
      </RowContent>
    </Touchable>
  );
}
