import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import PayoutCard from '@/components/admin/queues/PayoutCard';
import RequestDialog from '@/components/admin/RequestDialog';
import SummaryBox from '@/components/admin/SummaryBox';
import {
  EmptyStateView,
  InlineNotice,
  KeyValueRow,
  PagedList,
  ScreenFrame,
  ScreenHeader,
} from '@/components/shared';
import { useRefusedRefunds, useRepayRefund, useRetryRefund } from '@/hooks/admin/usePayouts';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { RefusedRefund } from '@/lib/api/admin';
import { formatLastFour } from '@/lib/format';

type RefundAction = 'retry' | 'repay';

function RefusedRefundCard({
  refund,
  onAction,
}: {
  refund: RefusedRefund;
  onAction: (action: RefundAction) => void;
}) {
  const { t } = useTranslation();
  const { amount, createdAt, purpose, methodLabel, methodLast4 } = refund.payment;
  return (
    <PayoutCard
      member={refund.member}
      amount={amount}
      createdAt={createdAt}
      actions={[
        {
          label: t('admin.refunds.retry.action'),
          variant: 'neutral',
          onPress: () => onAction('retry'),
        },
        { label: t('admin.refunds.repay.action'), icon: 'check', onPress: () => onAction('repay') },
      ]}
    >
      <SummaryBox>
        <KeyValueRow
          label={t('admin.refunds.purpose')}
          value={t(`admin.refunds.purposes.${purpose}`)}
        />
        <KeyValueRow
          label={t('admin.refunds.method')}
          value={`${methodLabel}\n${formatLastFour(methodLast4)}`}
        />
      </SummaryBox>
    </PayoutCard>
  );
}

export default function AdminRefusedRefundListScreen() {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const refundsQuery = useRefusedRefunds();
  const mutations = { retry: useRetryRefund(), repay: useRepayRefund() };
  const [selection, setSelection] = useState<{
    refund: RefusedRefund;
    action: RefundAction;
  } | null>(null);
  const action = selection?.action ?? 'retry';
  return (
    <ScreenFrame header={<ScreenHeader title={t('admin.menu.rows.AdminRefusedRefundList')} />}>
      <PagedList
        layout="cards"
        query={refundsQuery}
        header={
          Boolean(refundsQuery.data?.length) && (
            <InlineNotice message={t('admin.refunds.explanation')} />
          )
        }
        renderItem={(refund) => (
          <RefusedRefundCard
            refund={refund}
            onAction={(chosenAction) => setSelection({ refund, action: chosenAction })}
          />
        )}
        empty={
          <EmptyStateView
            icon="check-circle"
            title={t('admin.refunds.empty')}
            message={t('admin.refunds.emptyMessage')}
          />
        }
      />
      <RequestDialog
        isOpen={selection !== null}
        onClose={() => setSelection(null)}
        icon={action === 'retry' ? 'refresh-cw' : 'check-circle'}
        title={t(`admin.refunds.${action}.title`, {
          amount: formatWon(selection?.refund.payment.amount ?? 0),
        })}
        message={t(`admin.refunds.${action}.message`)}
        confirmLabel={t(`admin.refunds.${action}.confirm`)}
        successMessage={t(`admin.refunds.${action}.done`)}
        sendRequest={async () => selection && mutations[action].mutateAsync(selection.refund.id)}
      />
    </ScreenFrame>
  );
}
