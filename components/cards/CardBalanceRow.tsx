import type { ReactNode } from 'react';

import { CardThumbnail, ListRow } from '@/components/shared';
import { useCardCaption, useCardName } from '@/hooks/cards/useCardName';
import type { Card } from '@/lib/api/cards';

interface CardBalanceRowProps {
  card: Card;
  thumbnailWidth?: number;
  trailing?: ReactNode;
  onPress?: () => void;
}

export default function CardBalanceRow({ card, thumbnailWidth, ...rowProps }: CardBalanceRowProps) {
  const getCardCaption = useCardCaption();
  const getCardName = useCardName();
  return (
    <ListRow
      {...rowProps}
      title={getCardName(card)}
      subtitle={getCardCaption(card)}
      leading={
        <CardThumbnail
          design={card.design}
          width={thumbnailWidth}
          isFrozen={card.status === 'frozen'}
        />
      }
    />
  );
}
