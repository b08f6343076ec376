import { useTranslation } from 'react-i18next';

import { BottomSheet, showSubmitError, useAppForm } from '@/components/shared';
import { useRenameCard } from '@/hooks/cards/useCardMutations';
import { useCardNicknameField } from '@/hooks/cards/useCardValidators';
import type { Card } from '@/lib/api/cards';
import { showToast } from '@/stores/toastStore';

interface RenameCardSheetProps {
  card: Card;
  isOpen: boolean;
  onClose: () => void;
}

/** The form outlives the sheet, so a name typed before closing it is there on reopening. */
export default function RenameCardSheet({ card, isOpen, onClose }: RenameCardSheetProps) {
  const { t } = useTranslation();
  const renameCard = useRenameCard(card.id);
  const { inputProps, validators } = useCardNicknameField();
  const form = useAppForm({
    defaultValues: { nickname: card.nickname ?? '' },
    async onSubmit({ value, formApi }) {
      try {
        await renameCard.mutateAsync(value.nickname);
        showToast(t('cards.detail.renamed'));
        onClose();
      } catch (error) {
        showSubmitError(formApi, error);
      }
    },
  });
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('cards.detail.rename')}>
      <form.AppForm>
        <form.AppField name="nickname" validators={validators}>
          {(field) => (
            <field.TextField
              {...inputProps}
              hint={t('cards.detail.renameHint')}
              autoFocus
              enterKeyHint="done"
              onSubmitEditing={() => form.handleSubmit()}
            />
          )}
        </form.AppField>
        <form.SubmitButton label={t('common.save')} />
      </form.AppForm>
    </BottomSheet>
  );
}
