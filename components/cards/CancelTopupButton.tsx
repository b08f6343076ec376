import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, ErrorNotice, FieldMessage } from '@/components/shared';
import { useCancelTopup } from '@/hooks/cards/useCardMutations';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { CardTransaction } from '@/lib/api/cards';
import { showToast } from '@/stores/toastStore';

interface CancelTopupButtonProps {
  topup: CardTransaction;
  onCancelled: () => void;
}

export default function CancelTopupButton({ topup, onCancelled }: CancelTopupButtonProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useCancelTopup();
  const amount = formatWon(topup.amount);

  function closeDialog() {
    setIsConfirming(false);
    cancellation.reset();
  }

  function finishCancellation() {
    closeDialog();
    showToast(t('cards.receipt.cancelled'));
    onCancelled();
  }

  return (
    <>
      <Button
        label={t('cards.receipt.cancel')}
        variant="dangerSoft"
        onPress={() => setIsConfirming(true)}
      />
      <FieldMessage hint={t('cards.receipt.cancelHint')} />
      <ConfirmDialog
        isOpen={isConfirming}
        icon="rotate-ccw"
        title={t('cards.receipt.cancelTitle')}
        message={t('cards.receipt.cancelMessage', { amount })}
        confirmLabel={t('cards.receipt.cancelConfirm', { amount })}
        cancelLabel={t('cards.receipt.cancelKeep')}
        isLoading={cancellation.isPending}
        onConfirm={() => cancellation.mutate(topup, { onSuccess: finishCancellation })}
        onClose={closeDialog}
      >
        <ErrorNotice error={cancellation.error} />
      </ConfirmDialog>
    </>
  );
}
