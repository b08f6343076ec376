import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CashOutDetails from '@/components/admin/queues/CashOutDetails';
import PayCashOutDialog from '@/components/admin/queues/PayCashOutDialog';
import PayoutCard from '@/components/admin/queues/PayoutCard';
import RejectCashOutSheet from '@/components/admin/queues/RejectCashOutSheet';
import {
  EmptyStateView,
  PagedList,
  ScreenFrame,
  ScreenHeader,
  SegmentedControl,
} from '@/components/shared';
import { useCashOutQueue } from '@/hooks/admin/usePayouts';
import type { CashOutStatus, QueuedCashOut } from '@/lib/api/admin';

const STATUSES = ['pending', 'paid', 'rejected'] as const;

type CashOutAction = 'pay' | 'reject';

function CashOutCard({
  request,
  onAction,
}: {
  request: QueuedCashOut;
  onAction: (action: CashOutAction) => void;
}) {
  const { t } = useTranslation();
  const { member, cashOut } = request;
  return (
    <PayoutCard
      member={member}
      amount={cashOut.amount}
      createdAt={cashOut.createdAt}
      actions={
        cashOut.status === 'pending'
          ? [
              {
                label: t('admin.cashOuts.reject.action'),
                variant: 'neutral',
                onPress: () => onAction('reject'),
              },
              {
                label: t('admin.cashOuts.pay.action'),
                icon: 'check',
                onPress: () => onAction('pay'),
              },
            ]
          : []
      }
    >
      <CashOutDetails cashOut={cashOut} />
    </PayoutCard>
  );
}

export default function AdminCashOutListScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<CashOutStatus>('pending');
  const cashOutsQuery = useCashOutQueue(status);
  // The request stays selected after its sheet closes, so that a typed reason is kept.
  const [selection, setSelection] = useState<{ request: QueuedCashOut; action?: CashOutAction }>();
  const closeOverlay = () => setSelection(selection && { request: selection.request });
  return (
    <ScreenFrame header={<ScreenHeader title={t('admin.menu.rows.AdminCashOutList')} />}>
      <PagedList
        layout="cards"
        query={cashOutsQuery}
        header={
          <SegmentedControl
            accessibilityLabel={t('admin.cashOuts.status')}
            options={STATUSES.map((value) => ({
              value,
              label: t(`admin.cashOuts.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={(request) => (
          <CashOutCard request={request} onAction={(action) => setSelection({ request, action })} />
        )}
        empty={
          <EmptyStateView
            artwork="emptyCart"
            title={t(`admin.cashOuts.empty.${status}`)}
            message={t('admin.cashOuts.emptyMessage')}
          />
        }
      />
      {selection && (
        <>
          <PayCashOutDialog
            request={selection.request}
            isOpen={selection.action === 'pay'}
            onClose={closeOverlay}
          />
          <RejectCashOutSheet
            key={selection.request.id}
            request={selection.request}
            isOpen={selection.action === 'reject'}
            onClose={closeOverlay}
          />
        </>
      )}
    </ScreenFrame>
  );
}
