import { useTranslation } from 'react-i18next';

import { CardFace } from '@/components/shared';
import type { CardDetail } from '@/lib/api/cards';
import { maskCardNumber } from '@/lib/format';

import CardActionBar from './CardActionBar';
import CardNotices from './CardNotices';

/** The top of card detail: the card, its frequent actions and its notices. */
export default function CardOverview({ card }: { card: CardDetail }) {
  const { t } = useTranslation();
  const isClosed = card.status === 'closed';
  return (
    <>
      <CardFace
        design={card.design}
        name={t(`cards.kindNames.${card.kind}`)}
        isMain={card.isMain}
        isFrozen={card.status === 'frozen'}
        amount={isClosed ? undefined : card.balance}
        caption={maskCardNumber(card.number)}
      />
      {!isClosed && <CardActionBar card={card} />}
      <CardNotices card={card} />
    </>
  );
}
