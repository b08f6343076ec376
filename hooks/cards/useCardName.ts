import { useTranslation } from 'react-i18next';

import type { Card } from '@/lib/api/cards';

type NamedCard = Pick<Card, 'design'> & Partial<Pick<Card, 'nickname'>>;

/** Returns the function that gives a card's nickname, or else the name of its design. */
export function useCardName(): (card: NamedCard) => string {
  const { t } = useTranslation();
  return ({ nickname, design }) => nickname ?? t(`cards.designs.${design}`, t('cards.defaultName'));
}
