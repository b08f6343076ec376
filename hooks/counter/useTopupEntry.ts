import { useState } from 'react';

import { useAmountValidators } from '@/hooks/cards/useCardValidators';
import { getMinTopupAmount } from '@/lib/counter/saleDraft';

import type { Counter } from './useCounter';

/** The amount of a top-up, which for an unsold physical card is its sale, and its submission. */
export function useTopupEntry({ draft, updateDraft, takeTopup }: Counter) {
  const { scannedCard, topupAmount: amount } = draft;
  const minAmount = getMinTopupAmount(draft);
  const validators = useAmountValidators(minAmount);
  const [submittedAmount, setSubmittedAmount] = useState<number | null>(null);
  const error = validators.onSubmit({ value: amount });

  function submitTopup() {
    setSubmittedAmount(amount);
    if (scannedCard && !error) takeTopup({ barcode: scannedCard.barcode, amount });
  }

  return {
    kind: scannedCard?.isUnsoldCard ? ('cardSale' as const) : ('topup' as const),
    scannedCard,
    amount,
    minAmount,
    /** Set once an invalid amount has been submitted, and not while one is being typed. */
    error: amount === submittedAmount ? error : undefined,
    changeAmount: (topupAmount: number) => updateDraft({ topupAmount }),
    submitTopup,
  };
}

export type TopupEntry = ReturnType<typeof useTopupEntry>;
