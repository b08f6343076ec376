import { useTranslation } from 'react-i18next';

import { AmountEntry, useBoundField } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import {
  AMOUNT_STEP,
  getLargestAllowedAmount,
  MAX_TOPUP_AMOUNT,
  MIN_TOPUP_AMOUNT,
} from '@/lib/cards/limits';

interface TopupAmountFieldProps {
  balance: number;
  remainingAllowance: number;
}

/** An amount over the cached allowance is marked but can be sent, since only the server knows. */
export default function TopupAmountField({ balance, remainingAllowance }: TopupAmountFieldProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { value, error, onChange } = useBoundField<number>();
  const allowedAmount = getLargestAllowedAmount(remainingAllowance);
  const limitWarning =
    value > allowedAmount
      ? t('cards.topup.overLimit', { amount: formatWon(allowedAmount) })
      : undefined;
  return (
    <AmountEntry
      label={t('cards.topup.amountLabel')}
      value={value}
      onChange={onChange}
      min={MIN_TOPUP_AMOUNT}
      max={MAX_TOPUP_AMOUNT}
      error={error ?? limitWarning}
      hint={t('cards.topup.hint', {
        balance: formatWon(balance + value),
        step: formatWon(AMOUNT_STEP),
      })}
    />
  );
}
