import { useTranslation } from 'react-i18next';

import CardFreezeFooter from '@/components/admin/support/CardFreezeFooter';
import SupportCardSummary from '@/components/admin/support/SupportCardSummary';
import CardTransactionRow from '@/components/cards/CardTransactionRow';
import {
  EmptyStateView,
  IconButton,
  PagedList,
  QueryScreen,
  ScreenFrame,
  ScreenHeader,
  SectionHeader,
} from '@/components/shared';
import { useSupportCard, useSupportCardTransactions } from '@/hooks/admin/useSupportCards';
import { formatLastFour } from '@/lib/format';
import type { RootScreenProps } from '@/types/navigation';

export default function AdminCardDetailScreen({
  route,
  navigation,
}: RootScreenProps<'AdminCardDetail'>) {
  const { t } = useTranslation();
  const cardQuery = useSupportCard(route.params.cardId);
  const transactionsQuery = useSupportCardTransactions(route.params.cardId);
  const title = t('admin.card.title');
  return (
    <QueryScreen title={title} query={cardQuery}>
      {(detail) => {
        const target = { id: detail.id, name: formatLastFour(detail.card.number) };
        const auditButton = (
          <IconButton
            icon="file-text"
            label={t('admin.menu.rows.AdminAuditLog')}
            onPress={() => navigation.navigate('AdminAuditLog', { target })}
          />
        );
        return (
          <ScreenFrame header={<ScreenHeader title={title} actions={auditButton} />}>
            <PagedList
              query={transactionsQuery}
              onRefresh={() => Promise.all([cardQuery.refetch(), transactionsQuery.refetch()])}
              header={
                <>
                  <SupportCardSummary detail={detail} />
                  <SectionHeader title={t('admin.card.transactions')} />
                </>
              }
              renderItem={(transaction) => <CardTransactionRow transaction={transaction} />}
              empty={<EmptyStateView icon="list" title={t('admin.card.noTransactions')} />}
            />
            <CardFreezeFooter detail={detail} />
          </ScreenFrame>
        );
      }}
    </QueryScreen>
  );
}
