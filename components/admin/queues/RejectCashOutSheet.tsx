import { useTranslation } from 'react-i18next';

import { EditorTextField } from '@/components/editors/editorFields';
import { BottomSheet, InlineNotice, showSubmitError, useAppForm } from '@/components/shared';
import { useRejectCashOut } from '@/hooks/admin/usePayouts';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { QueuedCashOut } from '@/lib/api/admin';
import { REQUEST_LIMITS } from '@/lib/api/requestLimits';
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
    <form.AppForm>
      <BottomSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('admin.cashOuts.reject.title')}
        subtitle={`${member.nickname} · ${formatWon(cashOut.amount)}`}
        footer={<form.SubmitButton label={t('admin.cashOuts.reject.confirm')} variant="danger" />}
      >
        <InlineNotice
          message={t(
            cashOut.cardId
              ? 'admin.cashOuts.reject.message'
              : 'admin.cashOuts.reject.deletionMessage',
          )}
        />
        <EditorTextField
          form={form}
          name="reason"
          label={t('admin.form.reason')}
          hint={t('admin.cashOuts.reject.hint')}
          limits={REQUEST_LIMITS.CashOutRejection.reason}
          multiline
        />
      </BottomSheet>
    </form.AppForm>
  );
}
