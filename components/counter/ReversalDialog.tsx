import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ErrorNotice, InlineNotice } from '@/components/shared';
import { useReverseReceipt } from '@/hooks/counter/useReceipts';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Receipt } from '@/lib/api/counter';

interface ReversalDialogProps {
  isOpen: boolean;
  receipt: Receipt;
  onReversed: (receipt: Receipt) => void;
  onClose: () => void;
}

/** Confirms a refund or a cancellation, and names what staff must return at the till. */
export default function ReversalDialog({
  isOpen,
  receipt,
  onReversed,
  onClose,
}: ReversalDialogProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const reversal = useReverseReceipt();
  const { kind, sale, amount } = receipt;
  const cardAmount = sale ? sale.cardAmount : amount;
  const tillAmount = sale ? sale.externalAmount : amount;

  function closeDialog() {
    reversal.reset();
    onClose();
  }

  function handleSuccess(reversedReceipt: Receipt) {
    onReversed(reversedReceipt);
    closeDialog();
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon="corner-up-left"
      title={t(`counter.reversal.${kind}.title`)}
      message={t(`counter.reversal.${kind}.message`, { amount: formatWon(cardAmount) })}
      confirmLabel={t(`counter.reversal.${kind}.action`)}
      cancelLabel={t('counter.reversal.keep')}
      isDestructive
      isLoading={reversal.isPending}
      onConfirm={() => reversal.mutate(receipt, { onSuccess: handleSuccess })}
      onClose={closeDialog}
    >
      {tillAmount > 0 && (
        <InlineNotice
          message={t('counter.reversal.tillNotice', { amount: formatWon(tillAmount) })}
        />
      )}
      <ErrorNotice error={reversal.error} />
    </ConfirmDialog>
  );
}
