import { useState } from 'react';

import { useCards } from '@/hooks/cards/useCards';
import { usePaymentMethodChoice } from '@/hooks/cards/usePaymentMethods';

type PaySourceKind = 'card' | 'split' | 'method';

/** What an order is paid with: the main card alone, until the member chooses otherwise. */
export function usePaySource(isCardAccepted: boolean) {
  const cardsQuery = useCards();
  const methodChoice = usePaymentMethodChoice();
  const [selectedKind, selectKind] = useState<PaySourceKind>('card');
  const [selectedCardId, setSelectedCardId] = useState<string | null>(null);
  // Null takes as much as the card holds.
  const [cardAmount, setCardAmount] = useState<number | null>(null);

  const cards = cardsQuery.data?.items ?? [];
  const activeCards = isCardAccepted ? cards.filter(({ status }) => status === 'active') : [];
  const availableCard = activeCards.find(({ id }) => id === selectedCardId) ?? activeCards[0];
  const kind = availableCard ? selectedKind : 'method';
  const card = kind === 'method' ? undefined : availableCard;
  const paymentMethodId = kind === 'card' ? undefined : methodChoice.paymentMethod?.id;

  function selectCard(cardId: string) {
    setSelectedCardId(cardId);
    setCardAmount(null);
    if (kind === 'method') selectKind('card');
  }

  return {
    cardsQuery,
    cards,
    card,
    kind,
    methodChoice,
    isCardAccepted,
    hasAvailableCard: availableCard !== undefined,
    /** False for a split with no payment method, which the server quotes as the card alone. */
    areSharesKnown: kind !== 'split' || paymentMethodId !== undefined,
    selectKind,
    selectCard,
    setCardAmount,
    requestFields: {
      cardId: card?.id,
      paymentMethodId,
      cardAmount:
        card && paymentMethodId && cardAmount !== null
          ? Math.min(cardAmount, card.balance)
          : undefined,
    },
  };
}

export type PaySource = ReturnType<typeof usePaySource>;
