import { useTranslation } from 'react-i18next';

import OrderSetupForm from '@/components/catalog/setup/OrderSetupForm';
import { ScreenHeader } from '@/components/shared';
import { useCartStore } from '@/hooks/catalog/useCartStore';
import type { RootScreenProps } from '@/types/navigation';

export default function OrderSetupScreen({ route, navigation }: RootScreenProps<'OrderSetup'>) {
  const { t } = useTranslation();
  const cartStoreId = useCartStore((state) => state.storeId);
  const { isChange = false, mode, storeId = cartStoreId ?? undefined } = route.params ?? {};
  return (
    <OrderSetupForm
      header={<ScreenHeader title={t('catalog.setup.title')} />}
      initialDraft={{ mode, storeId }}
      hasMapLink={false}
      onDone={() => (isChange ? navigation.goBack() : navigation.popTo('Menu'))}
    />
  );
}
