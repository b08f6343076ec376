import type { ReactNode } from 'react';

import { CardThumbnail, ListRow } from '@/components/shared';
import { useCardCaption, useCardName } from '@/hooks/cards/useCardName';
import type { Card } from '@/lib/api/cards';

interface CardBalanceRowProps {
  card: Card;
  trailing?: ReactNode;
  onPress?: () => void;
}

export default function CardBalanceRow({ card, ...rowProps }: CardBalanceRowProps) {
  const getCardCaption = useCardCaption();
  const getCardName = useCardName();
  return (
    <ListRow
      {...rowProps}
      title={getCardName(card)}
      subtitle={getCardCaption(card)}
      leading={<CardThumbnail design={card.design} isFrozen={card.status === 'frozen'} />}
    />
  );
}
