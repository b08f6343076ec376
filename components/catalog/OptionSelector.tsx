import { View } from 'react-native';

import { AppText, ChoiceChips, SegmentedControl, Stepper } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useIsLargeText } from '@/hooks/shared/useIsLargeText';
import { listSelectedChoices, type SelectedChoice } from '@/lib/catalog/options';
import type { OptionGroup, OptionSelection } from '@/lib/catalog/types';

interface OptionSelectorProps {
  groups: OptionGroup[];
  /** May omit groups, and keeps the choice of a hidden one. Send `resolveOptions().options`. */
  selection: OptionSelection;
  onChange: (selection: OptionSelection) => void;
}

interface GroupControlProps extends SelectedChoice {
  onSelect: (choiceId: string) => void;
}

function CountControl({ group, choice, onSelect }: GroupControlProps) {
  const { formatSignedWon, getLocalizedText } = useFormatters();
  const label = getLocalizedText(group, 'name');
  const count = group.choices.indexOf(choice);
  // At a count of 0, the price of the first unit tells what one costs.
  const price = group.choices[Math.max(count, 1)]?.price ?? 0;
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <AppText variant="bodyStrong">{label}</AppText>
        {price > 0 && (
          <AppText variant="bodySmall" color={count > 0 ? 'primary' : 'textMuted'}>
            {formatSignedWon(price)}
          </AppText>
        )}
      </View>
      <Stepper
        label={label}
        value={count}
        max={group.choices.length - 1}
        onChange={(newCount) => onSelect(group.choices[newCount]?.id ?? choice.id)}
      />
    </View>
  );
}

function ChoiceControl({ group, choice, onSelect }: GroupControlProps) {
  const { formatSignedWon, getLocalizedText } = useFormatters();
  const label = getLocalizedText(group, 'name');
  const isLargeText = useIsLargeText();
  const options = group.choices.map((option) => ({
    value: option.id,
    label: getLocalizedText(option, 'name'),
    description: option.price > 0 ? formatSignedWon(option.price) : undefined,
  }));
  const controlProps = { accessibilityLabel: label, value: choice.id, onChange: onSelect };

  if (group.control === 'segments') {
    const segments = options.map(({ value, label, description }) => ({
      value,
      label: description ? `${label} ${description}` : label,
    }));
    return <SegmentedControl options={segments} {...controlProps} />;
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
      <AppText variant="bodyStrong" className="min-w-[52px]">
        {label}
      </AppText>
      {/* Wraps under the label where the screen is narrow or the label long. */}
      <View className={isLargeText ? 'w-full' : 'grow basis-[256px]'}>
        <ChoiceChips options={options} {...controlProps} />
      </View>
    </View>
  );
}

/** One control for each option group that applies to the current selection. */
export default function OptionSelector({ groups, selection, onChange }: OptionSelectorProps) {
  return (
    <View className="gap-4">
      {listSelectedChoices(groups, selection).map(({ group, choice }) => {
        const Control = group.control === 'stepper' ? CountControl : ChoiceControl;
        return (
          <Control
            key={group.id}
            group={group}
            choice={choice}
            onSelect={(choiceId) => onChange({ ...selection, [group.id]: choiceId })}
          />
        );
      })}
    </View>
  );
}
