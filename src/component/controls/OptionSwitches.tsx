import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../text/Icon';
import { SwitchRow } from './SwitchRow';

export interface OptionDefinition<Name extends string> {
  name: Name;
  icon: IconName;
  label: string;
  description: string;
}

export interface OptionSwitchesProps<Name extends string> {
  definitions: readonly OptionDefinition<Name>[];
  values: Record<Name, boolean>;
  onChange(values: Record<Name, boolean>): void;
}

/** The switches for the instruments of a simulation. */
export function OptionSwitches<Name extends string>({
  definitions,
  values,
  onChange,
}: OptionSwitchesProps<Name>): ReactElement {
  return (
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
  );
}
