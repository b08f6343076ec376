import type { IconName } from './Icon';

export type ChoiceValue = string | number;

export interface ChoiceOption<Value extends ChoiceValue> {
  value: Value;
  label: string;
  /** A second line, in chips and pickers. */
  description?: string;
  icon?: IconName;
  isDisabled?: boolean;
}

export interface ChoiceProps<Value extends ChoiceValue> {
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Names the group for a screen reader. */
  accessibilityLabel?: string;
}
