import type { ReactNode } from 'react';
import { View } from 'react-native';

import BottomSheet, { type BottomSheetProps } from './BottomSheet';
import type { ChoiceOption, ChoiceValue } from './choiceOption';
import RadioRow from './RadioRow';
import RowGroup from './RowGroup';

interface OptionPickerSheetProps<Value extends ChoiceValue> extends Pick<
  BottomSheetProps,
  'isOpen' | 'onClose' | 'title' | 'subtitle' | 'footer'
> {
  options: readonly (ChoiceOption<Value> & { leading?: ReactNode })[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One choice from a short list. Choosing closes the sheet. */
export default function OptionPickerSheet<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionPickerSheetProps<Value>) {
  function selectOption(selectedValue: Value) {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <RowGroup isPlain>
          {options.map((option) => (
            <RadioRow
              key={option.value}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              leading={option.leading}
              isDisabled={option.isDisabled}
              isSelected={option.value === value}
              onSelect={() => selectOption(option.value)}
            />
          ))}
        </RowGroup>
      </View>
    </BottomSheet>
  );
}
