import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ReceiptDetails from '@/components/counter/ReceiptDetails';
import { AmountText, AppText, BottomSheet, Button, QueryView, Skeleton } from '@/components/shared';
import { useReceipt } from '@/hooks/counter/useReceipts';
import type { CardTransaction } from '@/lib/api/cards';
import { getTransactionLabelKey } from '@/lib/cards/transactions';

import LedgerReceipt from './LedgerReceipt';

interface TransactionDetailsProps {
  transaction: CardTransaction;
  onClose: () => void;
}

function StoreReceipt({ storePaymentId }: { storePaymentId: string }) {
  const receiptQuery = useReceipt(storePaymentId);
  return (
    <QueryView query={receiptQuery} skeleton={<Skeleton className="h-28 rounded-button" />}>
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
        <LedgerReceipt transaction={transaction} onCancelled={onClose} />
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
