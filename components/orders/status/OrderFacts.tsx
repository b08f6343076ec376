import { useTranslation } from 'react-i18next';

import { KeyValueRow, SurfaceCard } from '@/components/shared';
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
    { name: 'storePhone', value: order.store.phone },
    { name: 'orderedAt', value: formatDateTime(order.createdAt) },
  ] as const;
  return (
    <SurfaceCard className="py-3">
      {facts.map(({ name, value }) =>
        value ? <KeyValueRow key={name} label={t(`orders.receipt.${name}`)} value={value} /> : null,
      )}
    </SurfaceCard>
  );
}
