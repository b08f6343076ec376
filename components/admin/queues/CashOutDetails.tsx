import { useTranslation } from 'react-i18next';

import { AppText, KeyValueRow } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { QueuedCashOut } from '@/lib/api/admin';

import SummaryBox from '../SummaryBox';

/** A pending request shows its bank account. That is erased when the request ends. */
export default function CashOutDetails({ cashOut }: Pick<QueuedCashOut, 'cashOut'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { cardId, bankName, accountNumber, accountHolder, resolvedAt, rejectionReason } = cashOut;
  return (
    <SummaryBox>
      <KeyValueRow
        label={t('admin.cashOuts.kind')}
        value={t(cardId ? 'admin.cashOuts.forCard' : 'admin.cashOuts.forDeletion')}
      />
      {bankName && <KeyValueRow label={t('admin.cashOuts.bank')} value={bankName} />}
      {accountNumber && (
        <KeyValueRow
          label={t('admin.cashOuts.accountNumber')}
          value={
            <AppText variant="bodyStrong" selectable className="flex-1 text-right">
              {accountNumber}
            </AppText>
          }
        />
      )}
      {accountHolder && (
        <KeyValueRow label={t('admin.cashOuts.accountHolder')} value={accountHolder} />
      )}
      {resolvedAt && (
        <KeyValueRow label={t('admin.cashOuts.resolvedAt')} value={formatDateTime(resolvedAt)} />
      )}
      {rejectionReason && <KeyValueRow label={t('admin.form.reason')} value={rejectionReason} />}
    </SummaryBox>
  );
}
