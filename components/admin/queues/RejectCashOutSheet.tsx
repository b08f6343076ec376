import { useTranslation } from 'react-i18next';

import { BottomSheet, InlineNotice, showSubmitError, useAppForm } from '@/components/shared';
import { useRejectCashOut } from '@/hooks/admin/usePayouts';
import { MAX_REASON_LENGTH, useRequiredTextField } from '@/hooks/admin/useRequiredTextField';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { QueuedCashOut } from '@/lib/api/admin';
import { showToast } from '@/stores/toastStore';

interface RejectCashOutSheetProps {
  request: QueuedCashOut;
  isOpen: boolean;
  onClose: () => void;
}

export default function RejectCashOutSheet({
  request: { id, member, cashOut },
  isOpen,
  onClose,
}: RejectCashOutSheetProps) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const rejectCashOut = useRejectCashOut(id);
  const { inputProps, validators } = useRequiredTextField(
    t('admin.form.reason'),
    MAX_REASON_LENGTH,
  );
  const form = useAppForm({
    defaultValues: { reason: '' },
    async onSubmit({ value, formApi }) {
      try {
        await rejectCashOut.mutateAsync(value.reason);
        showToast(t('admin.cashOuts.reject.done'));
        onClose();
      } catch (error) {
        showSubmitError(formApi, error);
      }
    },
  });
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('admin.cashOuts.reject.title')}
      subtitle={`${member.nickname} · ${formatWon(cashOut.amount)}`}
    >
      <form.AppForm>
        <InlineNotice
          message={t(
            cashOut.cardId
              ? 'admin.cashOuts.reject.message'
              : 'admin.cashOuts.reject.deletionMessage',
          )}
        />
        <form.AppField name="reason" validators={validators}>
          {(field) => (
            <field.TextField {...inputProps} hint={t('admin.cashOuts.reject.hint')} multiline />
          )}
        </form.AppField>
        <form.SubmitButton label={t('admin.cashOuts.reject.confirm')} variant="danger" />
      </form.AppForm>
    </BottomSheet>
  );
}
