import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '@/components/shared';
import { getOpeningStatus, isStoreOpen, type OpeningStatus } from '@/lib/catalog/hours';
import type { Store } from '@/lib/catalog/types';

interface StoreTagsProps {
  store: Store;
  now: number;
  isRecent?: boolean;
}

function describeStatus(status: OpeningStatus, t: TFunction): string {
  switch (status.kind) {
    case 'allDay':
      return t('catalog.hours.allDay');
    case 'open':
      return t('catalog.hours.until', { time: status.closesAt });
    case 'suspended':
      return t('catalog.hours.suspended');
    case 'closed': {
      const time = status.opensAt;
      if (status.dayOffset === 0) return t('catalog.hours.opensToday', { time });
      if (status.dayOffset === 1) return t('catalog.hours.opensTomorrow', { time });
      return t('catalog.hours.opensOn', { time, weekday: t(`catalog.weekday.${status.weekday}`) });
    }
  }
}

export default function StoreTags({ store, now, isRecent = false }: StoreTagsProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-1">
      <Tag
        label={describeStatus(getOpeningStatus(store, now), t)}
        tone={isStoreOpen(store, now) ? 'success' : 'inverse'}
      />
      {store.cardExcluded && (
        <Tag label={t('catalog.store.cardExcluded')} tone="danger" icon="slash" />
      )}
      {store.hasDriveThru && <Tag label={t('orders.mode.drive')} tone="secondary" />}
      {store.deliveryRadiusM > 0 && <Tag label={t('orders.mode.delivery')} />}
      {isRecent && <Tag label={t('catalog.filter.recent')} tone="reward" />}
    </View>
  );
}
