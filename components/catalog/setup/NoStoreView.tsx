import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyStateView } from '@/components/shared';
import type { OrderSetup } from '@/hooks/catalog/useOrderSetup';

/** Says why the chosen mode has no store, and what to do about it. */
export default function NoStoreView({ setup }: { setup: OrderSetup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mode, address, updateDraft } = setup;

  if (mode === 'delivery' && !address) {
    return (
      <EmptyStateView
        icon="map-pin"
        title={t('catalog.address.emptyTitle')}
        message={t('catalog.address.emptyMessage')}
        action={{
          label: t('catalog.address.enter'),
          onPress: () => navigation.navigate('DeliveryAddress'),
        }}
      />
    );
  }
  const pickupAction = {
    label: t('catalog.setup.showPickup'),
    onPress: () => updateDraft({ mode: 'pickup' }),
  };
  return (
    <EmptyStateView
      title={t(`catalog.setup.noStore.${mode}`)}
      message={t(`catalog.setup.noStoreHint.${mode}`)}
      secondaryAction={mode === 'pickup' ? undefined : pickupAction}
    />
  );
}
