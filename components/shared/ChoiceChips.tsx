import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/shared/useIsLargeText';

import ChoiceChip from './ChoiceChip';
import type { ChoiceProps, ChoiceValue } from './choiceOption';

const MAX_EQUAL_COLUMN_COUNT = 4;

/** One choice of several. Up to four chips share a row equally; more, or large text, wrap. */
export default function ChoiceChips<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: ChoiceProps<Value>) {
  const hasManyOptions = options.length > MAX_EQUAL_COLUMN_COUNT;
  const isWrapped = useIsLargeText() || hasManyOptions;
  const wrappedClassName = hasManyOptions ? 'px-3.5' : 'min-w-[40%] grow px-2';
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={`flex-row gap-2 ${isWrapped ? 'flex-wrap' : ''}`}
    >
      {options.map((option) => (
        <ChoiceChip
          key={option.value}
          label={option.label}
          description={option.description}
          isDisabled={option.isDisabled}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          className={isWrapped ? wrappedClassName : 'flex-1 px-1'}
        />
      ))}
    </View>
  );
}
