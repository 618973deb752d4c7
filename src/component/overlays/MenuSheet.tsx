import type { ReactElement, ReactNode } from 'react';
import { ActionRow, type ActionRowProps } from '../controls/ActionRow';
import { RowList } from '../layout/RowList';
import { Sheet, type VisibilityProps } from './Sheet';

interface MenuSheetProps extends VisibilityProps {
  title: string;
  items: readonly ActionRowProps[];
  /** Rows above `items` that leave the sheet open, such as switches. */
  children?: ReactNode;
}

/** A list of actions, each of which closes the sheet before it runs. */
export function MenuSheet({ items, children, ...sheetProps }: MenuSheetProps): ReactElement {
  function selectItem({ onPress }: ActionRowProps): void {
    sheetProps.onClose();
    onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <RowList>
        {children}
        {items.map((item, index) => (
          <ActionRow key={index} {...item} onPress={() => selectItem(item)} />
        ))}
      </RowList>
    </Sheet>
  );
}
