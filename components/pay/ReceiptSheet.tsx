import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ReceiptDetails from '@/components/counter/ReceiptDetails';
import StampProgress from '@/components/coupons/StampProgress';
import {
  AmountText,
  AppText,
  BottomSheet,
  Button,
  CardThumbnail,
  IconTile,
  QueryView,
  ScaleIn,
} from '@/components/shared';
import { useReceipt } from '@/hooks/counter/useReceipts';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Receipt } from '@/lib/api/counter';
import { playHaptic } from '@/lib/haptics';

interface ReceiptSheetProps {
  receiptId: string | null;
  onClose: () => void;
}

function NewBalance({ receipt: { card, balanceAfter, sale, amount } }: { receipt: Receipt }) {
  const { t } = useTranslation();
  if (!card || balanceAfter === null) return null;
  const balanceChange = sale ? -sale.cardAmount : amount;
  return (
    <View className="flex-row items-center gap-3 rounded-button border border-border p-4">
      <CardThumbnail design={card.design} width={64} />
      <AppText variant="bodySmallStrong" color="textMuted" className="flex-1">
        {t('home.balance')}
      </AppText>
      <AmountText
        amount={balanceAfter}
        countFrom={balanceAfter - balanceChange}
        variant="numeralSm"
        color="primary"
      />
    </View>
  );
}

function ReceiptResult({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const earnedCount = receipt.sale?.earnedCount ?? 0;
  const amount = formatWon(receipt.amount);
  useEffect(() => playHaptic('success'), []);
  return (
    <>
      <View className="flex-row items-center gap-3 pb-1">
        <ScaleIn>
          <IconTile icon="check" tone="primarySolid" size={44} isRound />
        </ScaleIn>
        <AppText variant="heading2" role="heading" className="flex-1">
          {receipt.kind === 'payment'
            ? t('home.receipt.paid', { amount })
            : t('home.receipt.toppedUp', { amount })}
        </AppText>
      </View>
      <NewBalance receipt={receipt} />
      {earnedCount > 0 && (
        <View className="rounded-button border border-border p-4">
          <StampProgress earnedCount={earnedCount} />
        </View>
      )}
      <ReceiptDetails receipt={receipt} />
    </>
  );
}

function ReceiptContent({ receiptId }: { receiptId: string }) {
  return (
    <QueryView query={useReceipt(receiptId)}>
      {(receipt) => <ReceiptResult receipt={receipt} />}
    </QueryView>
  );
}

/** What a store has just charged or topped up. */
export default function ReceiptSheet({ receiptId, onClose }: ReceiptSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={receiptId !== null}
      isDeferred
      isHeaderHidden
      title={t('home.receipt.title')}
      onClose={onClose}
      footer={<Button label={t('common.confirm')} onPress={onClose} />}
    >
      {receiptId && <ReceiptContent key={receiptId} receiptId={receiptId} />}
    </BottomSheet>
  );
}
