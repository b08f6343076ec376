import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ErrorNotice } from '@/components/shared';
import { useFreezeCard, useUnfreezeCard } from '@/hooks/cards/useCardMutations';
import { showToast } from '@/stores/toastStore';

export type FreezeAction = 'freeze' | 'unfreeze';

interface CardFreezeDialogProps {
  cardId: string;
  /** The dialog is closed while it is null. */
  action: FreezeAction | null;
  onClose: () => void;
}

export default function CardFreezeDialog({ cardId, action, onClose }: CardFreezeDialogProps) {
  const { t } = useTranslation();
  const mutations = { freeze: useFreezeCard(), unfreeze: useUnfreezeCard() };
  const shownAction = action ?? 'freeze';
  const mutation = mutations[shownAction];

  function closeDialog() {
    mutation.reset();
    onClose();
  }

  function finishAction() {
    showToast(t(`cards.detail.${shownAction}Done`));
    closeDialog();
  }

  return (
    <ConfirmDialog
      isOpen={action !== null}
      icon={shownAction === 'freeze' ? 'lock' : 'unlock'}
      title={t(`cards.detail.${shownAction}Title`)}
      message={t(`cards.detail.${shownAction}Message`)}
      confirmLabel={t(`cards.detail.${shownAction}Confirm`)}
      isDestructive={shownAction === 'freeze'}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(cardId, { onSuccess: finishAction })}
      onClose={closeDialog}
    >
      <ErrorNotice error={mutation.error} />
    </ConfirmDialog>
  );
}
