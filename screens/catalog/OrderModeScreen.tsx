import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import OrderSetupForm from '@/components/catalog/setup/OrderSetupForm';
import { IconButton, TabHeader } from '@/components/shared';

export default function OrderModeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const historyButton = (
    <IconButton
      icon="file-text"
      label={t('catalog.setup.history')}
      onPress={() => navigation.navigate('OrderHistory')}
    />
  );
  return (
    <OrderSetupForm
      header={<TabHeader title={t('catalog.setup.title')} actions={historyButton} />}
      hasMapLink
      onDone={() => navigation.navigate('Menu')}
    />
  );
}
