import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldBorderStyle } from '@/hooks/shared/useInputStyles';

import AppText from './AppText';
import type { ChoiceProps, ChoiceValue } from './choiceOption';
import FieldGroup from './FieldGroup';
import Icon from './Icon';
import OptionPickerSheet from './OptionPickerSheet';
import ScalePressable from './ScalePressable';

export interface SelectFieldProps<Value extends ChoiceValue> extends ChoiceProps<Value> {
  label: string;
  hint?: string;
  error?: string;
}

/** A field that opens an `OptionPickerSheet`. */
export default function SelectField<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  ...groupProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const borderStyle = useFieldBorderStyle(isOpen, Boolean(groupProps.error));
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? t('common.select');

  return (
    <FieldGroup {...groupProps}>
      <ScalePressable
        aria-label={`${groupProps.label}, ${text}`}
        onPress={() => setIsOpen(true)}
        className="min-h-14 flex-row items-center gap-2 rounded-field bg-surface px-4 py-2"
        style={borderStyle}
      >
        <AppText color={selectedOption ? 'text' : 'textMuted'} className="flex-1">
          {text}
        </AppText>
        <Icon name="chevron-down" size={18} color="textMuted" />
      </ScalePressable>
      <OptionPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={groupProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldGroup>
  );
}
