import { useTranslation } from 'react-i18next';

import AmountChips from '@/components/cards/AmountChips';
import { AmountEntry, AppText, SurfaceCard } from '@/components/shared';
import type { TopupEntry } from '@/hooks/counter/useTopupEntry';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { MAX_TOPUP_AMOUNT } from '@/lib/cards/limits';

export default function TopupPanel({ entry }: { entry: TopupEntry }) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { kind, scannedCard, amount, minAmount, error, changeAmount } = entry;
  const amountProps = { label: t('counter.topup.amount'), value: amount, onChange: changeAmount };
  const hint = scannedCard
    ? t('counter.topup.allowance', { amount: formatWon(scannedCard.remainingAllowance) })
    : undefined;

  return (
    <>
      <SurfaceCard className="gap-3.5">
        <AmountEntry
          {...amountProps}
          min={minAmount}
          max={MAX_TOPUP_AMOUNT}
          error={error}
          hint={hint}
        />
        <AmountChips {...amountProps} />
      </SurfaceCard>
      <AppText variant="caption" color="textMuted" className="text-center">
        {t(`counter.topup.hint.${kind}`)}
      </AppText>
    </>
  );
}
