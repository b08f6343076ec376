import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '@/components/shared';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { useCancelOrder } from '@/hooks/orders/useOrders';
import { hasErrorCode } from '@/lib/api/errors';
import { showToast } from '@/stores/toastStore';

export default function CancelOrderButton({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useCancelOrder();

  async function cancelOrder() {
    try {
      await cancellation.mutateAsync(orderId);
      showToast(t('orders.progress.cancel.done'));
    } catch (error) {
      const isTooLate = hasErrorCode(error, 'INVALID_ORDER_STATUS');
      showToast(isTooLate ? t('orders.progress.cancel.tooLate') : getErrorMessage(error), 'error');
    }
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        label={t('orders.progress.cancel.action')}
        variant="dangerSoft"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon="x-circle"
        title={t('orders.progress.cancel.title')}
        message={t('orders.progress.cancel.message')}
        confirmLabel={t('orders.progress.cancel.confirm')}
        cancelLabel={t('orders.progress.cancel.keep')}
        isDestructive
        isLoading={cancellation.isPending}
        onConfirm={cancelOrder}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
