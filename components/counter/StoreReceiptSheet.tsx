import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ConfirmDialog, ErrorNotice, InlineNotice } from '@/components/shared';
import { useReverseReceipt } from '@/hooks/counter/useReceipts';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Receipt } from '@/lib/api/counter';

import ReceiptDetails from './ReceiptDetails';

interface ReversalButtonProps {
  receipt: Receipt;
  onReversed: (receipt: Receipt) => void;
}

function ReversalButton({ receipt, onReversed }: ReversalButtonProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const reversal = useReverseReceipt();
  const [isConfirming, setIsConfirming] = useState(false);
  const { kind, sale, amount } = receipt;
  const tillAmount = sale ? sale.externalAmount : amount;
  const label = t(`counter.reversal.${kind}.action`);

  function closeDialog() {
    reversal.reset();
    setIsConfirming(false);
  }

  return (
    <>
      <Button variant="dangerSoft" label={label} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t(`counter.reversal.${kind}.title`)}
        message={t(`counter.reversal.${kind}.message`, {
          amount: formatWon(sale ? sale.cardAmount : amount),
        })}
        confirmLabel={label}
        cancelLabel={t('counter.reversal.keep')}
        isDestructive
        isLoading={reversal.isPending}
        onConfirm={() => reversal.mutate(receipt, { onSuccess: onReversed })}
        onClose={closeDialog}
      >
        {tillAmount > 0 && (
          <InlineNotice
            message={t('counter.reversal.tillNotice', { amount: formatWon(tillAmount) })}
          />
        )}
        <ErrorNotice error={reversal.error} />
      </ConfirmDialog>
    </>
  );
}

interface StoreReceiptSheetProps {
  /** The sheet is closed while it is null. */
  receipt: Receipt | null;
  onReversed: (receipt: Receipt) => void;
  onClose: () => void;
}

export default function StoreReceiptSheet({
  receipt,
  onReversed,
  onClose,
}: StoreReceiptSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={receipt !== null}
      onClose={onClose}
      title={receipt ? t(`counter.receipt.kind.${receipt.kind}`) : ''}
      footer={receipt?.isReversible && <ReversalButton receipt={receipt} onReversed={onReversed} />}
    >
      {receipt && <ReceiptDetails receipt={receipt} />}
      {receipt && !receipt.isReversible && !receipt.reversedAt && (
        <InlineNotice message={t(`counter.reversal.${receipt.kind}.unavailable`)} />
      )}
    </BottomSheet>
  );
}
