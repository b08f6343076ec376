import { useTranslation } from 'react-i18next';

import CardListRow from '@/components/cards/CardListRow';
import { EmptyStateView, PagedList, ScreenFrame, ScreenHeader } from '@/components/shared';
import { useClosedCards } from '@/hooks/cards/useCards';

export default function ClosedCardsScreen() {
  const { t } = useTranslation();
  const cardsQuery = useClosedCards();
  return (
    <ScreenFrame header={<ScreenHeader title={t('cards.closed.title')} />}>
      <PagedList
        query={cardsQuery}
        renderItem={(card) => <CardListRow card={card} />}
        empty={
          <EmptyStateView
            artwork="noCards"
            title={t('cards.closed.emptyTitle')}
            message={t('cards.closed.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
