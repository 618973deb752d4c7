// eslint-disable-next-line no-restricted-imports -- a type import adds no runtime dependency
import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { Material } from './material';
import type { InputValue, InstrumentValues, NumberRange, SliderRange } from './simulation';

interface Control<Key> {
  key: Key;
  label: string;
}

export interface ValueControl<Key = string> extends Control<Key> {
  /** The key of a tool. While that tool is off, this control is hidden and has its default value. */
  toolKey?: string;
  /** Likewise deactivates this control while the choice `key` has none of `values`. */
  choice?: { key: string; values: readonly InputValue[] };
}

export interface SliderControl<Key = string> extends ValueControl<Key> {
  /** Follows the number, with its leading space if it has one. */
  unit: string;
  range: SliderRange;
  /** The values that a set-up or a figure may give. The default is `range`. */
  limits?: NumberRange;
  /** The default is the user's angle precision. */
  decimalCount?: number;
  /** Replaces `key` in test IDs. */
  testName?: string;
}

export interface ChoiceControl<Key = string> extends ValueControl<Key> {
  options: readonly { value: Exclude<InputValue, boolean>; label: string }[];
}

export interface MediumControl<Key = string> extends Control<Key> {
  sheetTitle: string;
  /** Returns why `material` cannot be picked, or null when it can. */
  getUnavailableReason?(material: Material): string | null;
}

/** A boolean value, switched in the toolbar or in the list behind its More button. */
export interface ToolControl<Key = string> extends ValueControl<Key> {
  icon: MaterialDesignIconsIconName;
  description: string;
  /** The toolbar has space for two tools. */
  isInToolbar?: boolean;
}

export interface SimulationControls<ValueKey = string, MediumKey = string> {
  /** A slider whose key is that of a medium sets that medium's refractive index. */
  sliders: readonly SliderControl<ValueKey | MediumKey>[];
  choices: readonly ChoiceControl<ValueKey>[];
  mediumControls: readonly MediumControl<MediumKey>[];
  tools: readonly ToolControl<ValueKey | keyof InstrumentValues>[];
}
