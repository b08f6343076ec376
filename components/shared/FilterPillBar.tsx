import type { ChoiceProps, ChoiceValue } from './choiceOption';
import FilterPill from './FilterPill';
import HorizontalList from './HorizontalList';

export default function FilterPillBar<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: ChoiceProps<Value>) {
  return (
    <HorizontalList role="radiogroup" aria-label={accessibilityLabel}>
      {options.map((option) => (
        <FilterPill
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </HorizontalList>
  );
}
