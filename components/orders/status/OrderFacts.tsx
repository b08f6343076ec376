import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CallStoreRow from '@/components/catalog/CallStoreRow';
import { AppText, RowGroup } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { OrderDetail } from '@/lib/api/orders';
import { formatPhoneNumber } from '@/lib/format';

export default function OrderFacts({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const facts = [
    { name: 'note', value: order.note },
    { name: 'plate', value: order.plate },
    { name: 'address', value: order.deliveryAddress },
    { name: 'contact', value: order.contactPhone && formatPhoneNumber(order.contactPhone) },
    { name: 'storeAddress', value: order.store.address },
    { name: 'orderedAt', value: formatDateTime(order.createdAt) },
  ] as const;
  return (
    <RowGroup>
      <View className="gap-3 py-3.5">
        {facts.map(({ name, value }) =>
          value ? (
            <View key={name} accessible>
              <AppText variant="bodySmall" color="textMuted">
                {t(`orders.receipt.${name}`)}
              </AppText>
              <AppText>{value}</AppText>
            </View>
          ) : null,
        )}
      </View>
      <CallStoreRow phone={order.store.phone} />
    </RowGroup>
  );
}
