import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ReceiptDetails from '@/components/counter/ReceiptDetails';
import {
  AmountText,
  AppText,
  BottomSheet,
  Button,
  InlineNotice,
  KeyValueRow,
  QueryView,
  Skeleton,
} from '@/components/shared';
import { useTransactionReceipt } from '@/hooks/cards/useCardHistory';
import { useReceipt } from '@/hooks/counter/useReceipts';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { CardTransaction } from '@/lib/api/cards';
import type { Schema } from '@/lib/api/types';
import { formatPaymentMethod } from '@/lib/cards/paymentMethods';
import { getTransactionLabelKey } from '@/lib/cards/transactions';

import CancelTopupButton from './CancelTopupButton';

const RECEIPT_SKELETON = <Skeleton className="h-28 rounded-button" />;

interface TransactionDetailsProps {
  transaction: CardTransaction;
  onClose: () => void;
}

function PaymentRows({ payment }: { payment: Schema<'ReceiptPayment'> }) {
  const { t } = useTranslation();
  const { methodLabel, methodLast4, status } = payment;
  const isRefund = status !== 'applied' && status !== 'pending' && status !== 'declined';
  return (
    <>
      <KeyValueRow
        label={t('cards.paymentMethods.label')}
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

function LedgerReceipt({ transaction, onClose }: TransactionDetailsProps) {
  const { t } = useTranslation();
  const receiptQuery = useTransactionReceipt(transaction);
  return (
    <QueryView query={receiptQuery} skeleton={RECEIPT_SKELETON}>
      {(receipt) => (
        <>
          <ReceiptRows receipt={receipt} />
          {receipt.isCancellable && <CancelTopupButton topup={transaction} onCancelled={onClose} />}
          {receipt.cancellationRefusal && (
            <InlineNotice message={t(`apiErrors.${receipt.cancellationRefusal}`)} />
          )}
        </>
      )}
    </QueryView>
  );
}

function StoreReceipt({ storePaymentId }: { storePaymentId: string }) {
  const receiptQuery = useReceipt(storePaymentId);
  return (
    <QueryView query={receiptQuery} skeleton={RECEIPT_SKELETON}>
      {(receipt) => <ReceiptDetails receipt={receipt} />}
    </QueryView>
  );
}

function TransactionDetails({ transaction, onClose }: TransactionDetailsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type, amount, orderId, storePaymentId } = transaction;
  return (
    <>
      <View className="items-center gap-1 py-2">
        <AppText variant="bodyStrong" color="textMuted">
          {t(getTransactionLabelKey(transaction))}
        </AppText>
        <AmountText
          amount={amount}
          isSigned
          variant="numeralMd"
          color={amount > 0 ? 'success' : 'text'}
        />
      </View>
      {type === 'pay' && storePaymentId ? (
        <StoreReceipt storePaymentId={storePaymentId} />
      ) : (
        <LedgerReceipt transaction={transaction} onClose={onClose} />
      )}
      {orderId && (
        <Button
          label={t('cards.receipt.openOrder')}
          variant="soft"
          onPress={() => {
            onClose();
            navigation.navigate('OrderStatus', { orderId });
          }}
        />
      )}
    </>
  );
}

interface TransactionSheetProps {
  /** The sheet is closed while it is null. */
  transaction: CardTransaction | null;
  onClose: () => void;
}

export default function TransactionSheet({ transaction, onClose }: TransactionSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet isOpen={transaction !== null} onClose={onClose} title={t('cards.receipt.title')}>
      {transaction && <TransactionDetails transaction={transaction} onClose={onClose} />}
    </BottomSheet>
  );
}
