import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ErrorNotice, InlineNotice } from '@/components/shared';
import { useCardName } from '@/hooks/cards/useCardName';
import { useCards } from '@/hooks/cards/useCards';
import { useRemovePaymentMethod } from '@/hooks/cards/usePaymentMethods';
import type { PaymentMethod } from '@/lib/api/cards';
import { formatPaymentMethod } from '@/lib/cards/paymentMethods';
import { showToast } from '@/stores/toastStore';

function AutoTopupWarning({ paymentMethodId }: { paymentMethodId: string }) {
  const { t } = useTranslation();
  const getCardName = useCardName();
  const { data: cardList } = useCards();
  if (!cardList) return <InlineNotice message={t('cards.paymentMethods.mayDisableAutoTopups')} />;

  const names = cardList.items
    .filter(({ autoTopup }) => autoTopup?.enabled && autoTopup.paymentMethodId === paymentMethodId)
    .map(getCardName)
    .join(', ');
  if (!names) return null;
  return (
    <InlineNotice
      tone="reward"
      icon="repeat"
      message={t('cards.paymentMethods.disablesAutoTopups', { names })}
    />
  );
}

interface RemovePaymentMethodDialogProps {
  /** The dialog is closed while it is null. */
  paymentMethod: PaymentMethod | null;
  onClose: () => void;
}

export default function RemovePaymentMethodDialog({
  paymentMethod,
  onClose,
}: RemovePaymentMethodDialogProps) {
  const { t } = useTranslation();
  const removal = useRemovePaymentMethod();

  function closeDialog() {
    removal.reset();
    onClose();
  }

  function finishRemoval() {
    showToast(t('cards.paymentMethods.removed'));
    closeDialog();
  }

  return (
    <ConfirmDialog
      isOpen={paymentMethod !== null}
      icon="credit-card"
      title={t('cards.paymentMethods.removeTitle')}
      message={paymentMethod ? formatPaymentMethod(paymentMethod) : undefined}
      confirmLabel={t('cards.paymentMethods.removeConfirm')}
      isDestructive
      isLoading={removal.isPending}
      onConfirm={() =>
        paymentMethod && removal.mutate(paymentMethod.id, { onSuccess: finishRemoval })
      }
      onClose={closeDialog}
    >
      {paymentMethod && <AutoTopupWarning paymentMethodId={paymentMethod.id} />}
      <ErrorNotice error={removal.error} />
    </ConfirmDialog>
  );
}
