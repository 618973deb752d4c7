import type { ReactElement } from 'react';
import { OptionSwitches, type OptionSwitchesProps } from '../controls/OptionSwitches';
import { Sheet } from './Sheet';

interface OptionsSheetProps<Name extends string> extends OptionSwitchesProps<Name> {
  isVisible: boolean;
  onClose(): void;
}

export function OptionsSheet<Name extends string>({
  isVisible,
  onClose,
  ...switchesProps
}: OptionsSheetProps<Name>): ReactElement {
  return (
    <Sheet isVisible={isVisible} title="Instruments" onClose={onClose}>
      <OptionSwitches {...switchesProps} />
    </Sheet>
  );
}
