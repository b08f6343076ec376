import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ErrorNotice } from '@/components/shared';
import { useDeleteCard } from '@/hooks/cards/useCardMutations';
import { showToast } from '@/stores/toastStore';

interface DeleteCardDialogProps {
  cardId: string;
  isOpen: boolean;
  onClose: () => void;
}

export default function DeleteCardDialog({ cardId, isOpen, onClose }: DeleteCardDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteCard();

  function closeDialog() {
    deletion.reset();
    onClose();
  }

  function leaveDeletedCard() {
    closeDialog();
    showToast(t('cards.detail.deleted'));
    navigation.goBack();
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon="trash-2"
      title={t('cards.detail.deleteTitle')}
      message={t('cards.detail.deleteMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate(cardId, { onSuccess: leaveDeletedCard })}
      onClose={closeDialog}
    >
      <ErrorNotice error={deletion.error} />
    </ConfirmDialog>
  );
}
