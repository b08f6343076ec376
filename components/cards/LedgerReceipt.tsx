import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineNotice, KeyValueRow, QueryView, Skeleton } from '@/components/shared';
import { useTransactionReceipt } from '@/hooks/cards/useCardHistory';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { CardTransaction } from '@/lib/api/cards';
import type { Schema } from '@/lib/api/types';
import { formatPaymentMethod } from '@/lib/cards/paymentMethods';

import CancelTopupButton from './CancelTopupButton';

interface LedgerReceiptProps {
  transaction: CardTransaction;
  onCancelled: () => void;
}

function PaymentRows({ payment }: { payment: Schema<'ReceiptPayment'> }) {
  const { t } = useTranslation();
  const { methodLabel, methodLast4, status } = payment;
  const isRefund = status !== 'applied' && status !== 'pending' && status !== 'declined';
  return (
    <>
      <KeyValueRow
        label={t('cards.paymentMethods.paidWith')}
        value={formatPaymentMethod({ label: methodLabel, last4: methodLast4 })}
      />
      {isRefund && (
        <KeyValueRow
          label={t('cards.receipt.status')}
          value={t(`cards.receipt.refundStatuses.${status}`)}
        />
      )}
    </>
  );
}

function CashOutRows({ cashOut }: { cashOut: Schema<'CashOut'> }) {
  const { t } = useTranslation();
  return (
    <>
      <KeyValueRow
        label={t('cards.receipt.status')}
        value={t(`cards.receipt.cashOutStatuses.${cashOut.status}`)}
      />
      {cashOut.rejectionReason ? (
        <KeyValueRow label={t('cards.receipt.rejectionReason')} value={cashOut.rejectionReason} />
      ) : null}
    </>
  );
}

function ReceiptRows({ receipt }: { receipt: Schema<'TransactionReceipt'> }) {
  const { t } = useTranslation();
  const { formatDateTime, formatWon } = useFormatters();
  const { transaction, payment, cashOut } = receipt;
  return (
    <View className="rounded-button bg-surface-muted px-4 py-3">
      <KeyValueRow label={t('cards.receipt.time')} value={formatDateTime(transaction.createdAt)} />
      {transaction.storeName ? (
        <KeyValueRow label={t('cards.receipt.store')} value={transaction.storeName} />
      ) : null}
      {payment && <PaymentRows payment={payment} />}
      {cashOut && <CashOutRows cashOut={cashOut} />}
      <KeyValueRow
        label={t('cards.receipt.balanceAfter')}
        value={formatWon(transaction.balanceAfter)}
      />
    </View>
  );
}

/** The receipt of any transaction but a store payment. A top-up can be cancelled from it. */
export default function LedgerReceipt({ transaction, onCancelled }: LedgerReceiptProps) {
  const { t } = useTranslation();
  const receiptQuery = useTransactionReceipt(transaction);
  return (
    <QueryView query={receiptQuery} skeleton={<Skeleton className="h-28 rounded-button" />}>
      {(receipt) => (
        <>
          <ReceiptRows receipt={receipt} />
          {receipt.isCancellable && (
            <CancelTopupButton topup={transaction} onCancelled={onCancelled} />
          )}
          {receipt.cancellationRefusal && (
            <InlineNotice message={t(`apiErrors.${receipt.cancellationRefusal}`)} />
          )}
        </>
      )}
    </QueryView>
  );
}
