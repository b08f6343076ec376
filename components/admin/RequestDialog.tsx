import { type ComponentProps, useState } from 'react';

import { ConfirmDialog, InlineNotice } from '@/components/shared';
import { useAdminErrorMessage } from '@/hooks/admin/useAdminErrorMessage';
import { showToast } from '@/stores/toastStore';

interface RequestDialogProps extends Omit<
  ComponentProps<typeof ConfirmDialog>,
  'onConfirm' | 'isLoading'
> {
  sendRequest: () => Promise<unknown>;
  successMessage: string;
  onSuccess?: () => void;
}

/** Confirms a request and sends it. A failure stays in the dialog, so it can be tried again. */
export default function RequestDialog({
  sendRequest,
  successMessage,
  onSuccess,
  onClose,
  children,
  ...dialogProps
}: RequestDialogProps) {
  const getErrorMessage = useAdminErrorMessage();
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function closeDialog() {
    setErrorMessage(null);
    onClose();
  }

  async function confirmRequest() {
    setIsSending(true);
    try {
      await sendRequest();
      showToast(successMessage);
      closeDialog();
      if (onSuccess) onSuccess();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setIsSending(false);
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={isSending}
      onConfirm={confirmRequest}
      onClose={closeDialog}
    >
      {errorMessage && <InlineNotice tone="danger" message={errorMessage} />}
      {children}
    </ConfirmDialog>
  );
}
