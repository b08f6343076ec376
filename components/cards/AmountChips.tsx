import { ChoiceChips } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { PRESET_AMOUNTS } from '@/lib/cards/limits';

interface AmountChipsProps {
  label: string;
  value: number;
  onChange: (amount: number) => void;
  amounts?: readonly number[];
}

export default function AmountChips({
  label,
  amounts = PRESET_AMOUNTS,
  ...choiceProps
}: AmountChipsProps) {
  const { formatShortWon } = useFormatters();
  const options = amounts.map((amount) => ({ value: amount, label: formatShortWon(amount) }));
  return <ChoiceChips {...choiceProps} options={options} accessibilityLabel={label} />;
}
