import { useTranslation } from 'react-i18next';

import { InlineNotice, SegmentedControl } from '@/components/shared';
import type { Card } from '@/lib/api/cards';

interface GiftSourceChooserProps {
  giftableCards: Card[];
  /** Null for a new card. */
  cardId: string | null;
  onChange: (cardId: string | null) => void;
}

/** A new card or an unused one. A member who has no unused card gets no choice. */
export default function GiftSourceChooser({
  giftableCards,
  cardId,
  onChange,
}: GiftSourceChooserProps) {
  const { t } = useTranslation();
  const [firstCard] = giftableCards;
  const isOwnCard = giftableCards.some(({ id }) => id === cardId);
  return (
    <>
      {firstCard && (
        <SegmentedControl
          accessibilityLabel={t('gifts.compose.source.label')}
          options={[
            { value: 'new', label: t('gifts.compose.source.new') },
            { value: 'own', label: t('gifts.compose.source.own') },
          ]}
          value={isOwnCard ? 'own' : 'new'}
          onChange={(source) => onChange(source === 'own' ? firstCard.id : null)}
        />
      )}
      {cardId !== null && !isOwnCard && (
        <InlineNotice message={t('gifts.compose.cardUnavailable')} />
      )}
    </>
  );
}
