import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CardMenu from '@/components/cards/CardMenu';
import CardOverview from '@/components/cards/CardOverview';
import CardSkeleton from '@/components/cards/CardSkeleton';
import CardTransactionRow from '@/components/cards/CardTransactionRow';
import HistoryPeriodPicker from '@/components/cards/HistoryPeriodPicker';
import TransactionSheet from '@/components/cards/TransactionSheet';
import {
  EmptyStateView,
  PagedList,
  QueryScreen,
  ScreenFrame,
  ScreenHeader,
  SectionHeader,
  StaleDataNotice,
} from '@/components/shared';
import { useCardTransactions } from '@/hooks/cards/useCardHistory';
import { useCardName } from '@/hooks/cards/useCardName';
import { useCard } from '@/hooks/cards/useCards';
import type { CardDetail, CardTransaction } from '@/lib/api/cards';
import { getPeriodStart, type HistoryPeriod } from '@/lib/cards/transactions';
import type { RootScreenProps } from '@/types/navigation';

function CardHistory({ card }: { card: CardDetail }) {
  const { t } = useTranslation();
  const [openedAt] = useState(Date.now);
  const [period, setPeriod] = useState<HistoryPeriod>('all');
  const [shownTransaction, showTransaction] = useState<CardTransaction | null>(null);
  const cardQuery = useCard(card.id);
  const historyQuery = useCardTransactions(card.id, getPeriodStart(period, openedAt));
  const refetchAll = () => Promise.all([cardQuery.refetch(), historyQuery.refetch()]);
  return (
    <>
      <PagedList
        query={historyQuery}
        onRefresh={refetchAll}
        isStaleNoticeHidden={cardQuery.isError}
        header={
          <>
            <StaleDataNotice error={cardQuery.error} onRetry={refetchAll} />
            <CardOverview card={card} />
            <SectionHeader
              title={t('cards.history.title')}
              trailing={<HistoryPeriodPicker value={period} onChange={setPeriod} />}
            />
          </>
        }
        renderItem={(transaction) => (
          <CardTransactionRow
            transaction={transaction}
            onPress={() => showTransaction(transaction)}
          />
        )}
        empty={
          <EmptyStateView
            icon="list"
            title={t('cards.history.emptyTitle')}
            message={t('cards.history.emptyMessage')}
          />
        }
      />
      <TransactionSheet transaction={shownTransaction} onClose={() => showTransaction(null)} />
    </>
  );
}

export default function CardDetailScreen({ route }: RootScreenProps<'CardDetail'>) {
  const { t } = useTranslation();
  const getCardName = useCardName();
  const cardQuery = useCard(route.params.cardId);
  return (
    <QueryScreen title={t('cards.detail.title')} query={cardQuery} skeleton={<CardSkeleton />}>
      {(card) => (
        <ScreenFrame
          key={card.id}
          header={<ScreenHeader title={getCardName(card)} actions={<CardMenu card={card} />} />}
        >
          <CardHistory card={card} />
        </ScreenFrame>
      )}
    </QueryScreen>
  );
}
