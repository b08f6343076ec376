import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, TextButton } from '@/components/shared';
import type { Checkout } from '@/hooks/orders/useCheckout';
import { formatDistance } from '@/lib/format';

interface FarStoreDialogProps {
  checkout: Checkout;
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export default function FarStoreDialog({ checkout, ...dialogProps }: FarStoreDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, distanceM } = checkout;

  function changeStore() {
    dialogProps.onClose();
    navigation.navigate('OrderSetup', { isChange: true });
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      icon="map-pin"
      title={t('orders.farStore.title', { storeName: store?.name })}
      message={t('orders.farStore.message', {
        distance: formatDistance(distanceM ?? 0),
        address: store?.address,
      })}
      confirmLabel={t('orders.farStore.confirm')}
    >
      <TextButton
        label={t('orders.fix.changeStore')}
        trailingIcon="chevron-right"
        onPress={changeStore}
        className="-my-2"
      />
    </ConfirmDialog>
  );
}
