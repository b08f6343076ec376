import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ErrorNotice } from '@/components/shared';
import { useCancelGift } from '@/hooks/gifts/useGifts';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Gift } from '@/lib/api/gifts';
import { showToast } from '@/stores/toastStore';

interface CancelGiftDialogProps {
  /** The dialog is closed while it is null. */
  gift: Gift | null;
  onClose: () => void;
}

export default function CancelGiftDialog({ gift, onClose }: CancelGiftDialogProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const cancellation = useCancelGift();
  const amount = formatWon(gift?.amount ?? 0);

  function closeDialog() {
    cancellation.reset();
    onClose();
  }

  function cancelGift() {
    if (!gift) return;
    cancellation.mutate(gift.claimCode, {
      onSuccess() {
        showToast(t('gifts.cancel.done', { amount }));
        closeDialog();
      },
    });
  }

  return (
    <ConfirmDialog
      isOpen={gift !== null}
      icon="corner-up-left"
      title={t('gifts.cancel.title')}
      message={t('gifts.cancel.message', { amount })}
      confirmLabel={t('gifts.cancel.action')}
      cancelLabel={t('gifts.cancel.keep')}
      isDestructive
      isLoading={cancellation.isPending}
      onConfirm={cancelGift}
      onClose={closeDialog}
    >
      <ErrorNotice error={cancellation.error} />
    </ConfirmDialog>
  );
}
