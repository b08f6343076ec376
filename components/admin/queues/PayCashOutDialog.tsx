import { useTranslation } from 'react-i18next';

import { usePayCashOut } from '@/hooks/admin/usePayouts';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { QueuedCashOut } from '@/lib/api/admin';

import RequestDialog from '../RequestDialog';
import CashOutDetails from './CashOutDetails';

interface PayCashOutDialogProps {
  request: QueuedCashOut;
  isOpen: boolean;
  onClose: () => void;
}

export default function PayCashOutDialog({
  request: { id, cashOut },
  ...dialogProps
}: PayCashOutDialogProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const payCashOut = usePayCashOut();
  const isDeletion = cashOut.cardId === null;
  return (
    <RequestDialog
      {...dialogProps}
      isDestructive={isDeletion}
      title={t('admin.cashOuts.pay.title', { amount: formatWon(cashOut.amount) })}
      message={t(isDeletion ? 'admin.cashOuts.pay.deletionMessage' : 'admin.cashOuts.pay.message')}
      confirmLabel={t('admin.cashOuts.pay.confirm')}
      successMessage={t('admin.cashOuts.pay.done')}
      sendRequest={() => payCashOut.mutateAsync(id)}
    >
      <CashOutDetails cashOut={cashOut} />
    </RequestDialog>
  );
}
