import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardThumbnail, ListRow } from '@/components/shared';
import { useCardName } from '@/hooks/cards/useCardName';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Card } from '@/lib/api/cards';

interface CardBalanceRowProps {
  card: Card;
  trailing?: ReactNode;
  onPress?: () => void;
}

export default function CardBalanceRow({ card, ...rowProps }: CardBalanceRowProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const getCardName = useCardName();
  return (
    <ListRow
      {...rowProps}
      title={getCardName(card)}
      subtitle={t('cards.balance', { amount: formatWon(card.balance) })}
      leading={<CardThumbnail design={card.design} isFrozen={card.status === 'frozen'} />}
    />
  );
}
