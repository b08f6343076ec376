import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListRow } from '@/components/shared';
import { showToast } from '@/stores/toastStore';

export default function CallStoreRow({ phone }: { phone: string }) {
  const { t } = useTranslation();

  function callStore() {
    Linking.openURL(`tel:${phone}`).catch(() => showToast(t('catalog.store.callFailed'), 'error'));
  }

  return (
    <ListRow
      icon="phone"
      tone="success"
      title={t('catalog.store.call')}
      subtitle={phone}
      onPress={callStore}
    />
  );
}
