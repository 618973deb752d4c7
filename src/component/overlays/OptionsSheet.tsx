import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SwitchRow } from '../controls/SwitchRow';
import type { IconName } from '../text/Icon';
import { Sheet } from './Sheet';

export interface OptionDefinition<Name extends string> {
  name: Name;
  icon: IconName;
  label: string;
  description: string;
}

interface OptionsSheetProps<Name extends string> {
  isVisible: boolean;
  definitions: readonly OptionDefinition<Name>[];
  values: Record<Name, boolean>;
  onChange(values: Record<Name, boolean>): void;
  onClose(): void;
}

/** The switches for the instruments of a simulation. */
export function OptionsSheet<Name extends string>({
  isVisible,
  definitions,
  values,
  onChange,
  onClose,
}: OptionsSheetProps<Name>): ReactElement {
  return (
    <Sheet isVisible={isVisible} title="Instruments" onClose={onClose}>
      <View>
        {definitions.map(({ name, ...row }) => (
          <SwitchRow
            key={name}
            {...row}
            value={values[name]}
            onChange={value => onChange({ ...values, [name]: value })}
          />
        ))}
      </View>
    </Sheet>
  );
}
