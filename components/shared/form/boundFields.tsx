import { formatNumber, parseAmount } from '@/lib/format';

import AmountEntry, { type AmountEntryProps } from '../AmountEntry';
import Checkbox, { type CheckboxProps } from '../Checkbox';
import ChoiceChips from '../ChoiceChips';
import type { ChoiceOption, ChoiceValue } from '../choiceOption';
import FieldGroup from '../FieldGroup';
import SelectField, { type SelectFieldProps } from '../SelectField';
import SwitchRow, { type SwitchRowProps } from '../SwitchRow';
import TextField, { type TextFieldProps } from '../TextField';
import { useBoundField } from './formContexts';

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

interface BoundTextFieldProps extends Unbound<TextFieldProps> {
  /** Rewrites the text as it is typed. For digits only: it would break Hangul composition. */
  formatText?: (text: string) => string;
}

export function BoundTextField({ formatText, ...props }: BoundTextFieldProps) {
  const { value, error, onChange } = useBoundField<string>();
  return (
    <TextField
      {...props}
      value={value}
      error={error}
      onChangeText={(text) => onChange(formatText?.(text) ?? text)}
    />
  );
}

/** A whole, non-negative number, or null while the field is empty. */
export function BoundNumberField(props: Unbound<TextFieldProps>) {
  const { value, error, onChange } = useBoundField<number | null>();

  function handleChangeText(text: string) {
    const amount = parseAmount(text);
    if (amount !== null || text === '') onChange(amount);
  }

  return (
    <TextField
      inputMode="numeric"
      {...props}
      value={value === null ? '' : formatNumber(value)}
      error={error}
      onChangeText={handleChangeText}
    />
  );
}

export function BoundAmountField(props: Unbound<AmountEntryProps>) {
  return <AmountEntry {...props} {...useBoundField<number>()} />;
}

export function BoundSelectField<Value extends ChoiceValue>(
  props: Unbound<SelectFieldProps<Value>>,
) {
  return <SelectField {...props} {...useBoundField<Value>()} />;
}

interface BoundChoiceFieldProps<Value extends ChoiceValue> {
  label: string;
  hint?: string;
  options: readonly ChoiceOption<Value>[];
}

export function BoundChoiceField<Value extends ChoiceValue>({
  label,
  hint,
  options,
}: BoundChoiceFieldProps<Value>) {
  const { value, error, onChange } = useBoundField<Value>();
  return (
    <FieldGroup label={label} hint={hint} error={error}>
      <ChoiceChips accessibilityLabel={label} options={options} value={value} onChange={onChange} />
    </FieldGroup>
  );
}

export function BoundSwitchField(props: Omit<SwitchRowProps, 'isOn' | 'onChange'>) {
  const { value, onChange } = useBoundField<boolean>();
  return <SwitchRow {...props} isOn={value} onChange={onChange} />;
}

export function BoundCheckboxField(props: Omit<CheckboxProps, 'isChecked' | 'onChange'>) {
  const { value, error, onChange } = useBoundField<boolean>();
  return (
    <FieldGroup error={error}>
      <Checkbox {...props} isChecked={value} onChange={onChange} />
    </FieldGroup>
  );
}
