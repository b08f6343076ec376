import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AmountChips from '@/components/cards/AmountChips';
import { AmountEntry, AppText, Button, SurfaceCard } from '@/components/shared';
import { useAmountValidators } from '@/hooks/cards/useCardValidators';
import type { Counter } from '@/hooks/counter/useCounter';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { MAX_TOPUP_AMOUNT } from '@/lib/cards/limits';
import { getMinTopupAmount } from '@/lib/counter/saleDraft';

/** A top-up, which for an unsold physical card is its sale. */
export default function TopupPanel({ counter }: { counter: Counter }) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { scannedCard, topupAmount } = counter.draft;
  const minAmount = getMinTopupAmount(counter.draft);
  const validators = useAmountValidators(minAmount);
  const [error, setError] = useState<string>();
  const kind = scannedCard?.isUnsoldCard ? 'cardSale' : 'topup';
  const amountProps = { label: t('counter.topup.amount'), value: topupAmount };

  function changeAmount(amount: number) {
    setError(undefined);
    counter.updateDraft({ topupAmount: amount });
  }

  function submitTopup() {
    const message = validators.onSubmit({ value: topupAmount });
    setError(message);
    if (scannedCard && !message)
      counter.takeTopup({ barcode: scannedCard.barcode, amount: topupAmount });
  }

  return (
    <>
      <SurfaceCard className="gap-3.5">
        <AmountEntry
          {...amountProps}
          onChange={changeAmount}
          min={minAmount}
          max={MAX_TOPUP_AMOUNT}
          error={error}
          hint={
            scannedCard
              ? t('counter.topup.allowance', { amount: formatWon(scannedCard.remainingAllowance) })
              : undefined
          }
        />
        <AmountChips {...amountProps} onChange={changeAmount} />
      </SurfaceCard>
      <Button
        label={
          scannedCard
            ? t(`counter.topup.submit.${kind}`, { amount: formatWon(topupAmount) })
            : t('counter.sale.needsScan')
        }
        isDisabled={!scannedCard}
        isLoading={counter.isSubmitting}
        onPress={submitTopup}
      />
      <AppText variant="caption" color="textMuted" className="text-center">
        {t(`counter.topup.hint.${kind}`)}
      </AppText>
    </>
  );
}
