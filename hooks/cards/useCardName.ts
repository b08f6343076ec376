import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Card } from '@/lib/api/cards';

type NamedCard = Pick<Card, 'design'> & Partial<Pick<Card, 'nickname'>>;

/** Returns the function that gives a card's nickname, or else the name of its design. */
export function useCardName(): (card: NamedCard) => string {
  const { t } = useTranslation();
  return ({ nickname, design }) => nickname ?? t(`cards.designs.${design}`, t('cards.defaultName'));
}

/** Returns the function that gives a card's balance and last digits, since names can repeat. */
export function useCardCaption(): (card: Card) => string {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  return ({ balance, number }) =>
    `${t('cards.balance', { amount: formatWon(balance) })} · ${number.slice(-4)}`;
}
