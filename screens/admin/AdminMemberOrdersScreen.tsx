import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import OrderStatusTag from '@/components/orders/OrderStatusTag';
import {
  AmountText,
  EmptyStateView,
  ListRow,
  PagedList,
  ScreenFrame,
  ScreenHeader,
} from '@/components/shared';
import { useMemberOrders } from '@/hooks/admin/useMembers';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Schema } from '@/lib/api/types';
import type { RootScreenProps } from '@/types/navigation';

function SupportOrderRow({ order }: { order: Schema<'SupportOrder'> }) {
  const { formatDateTime, getLocalizedText } = useFormatters();
  const lines = order.items.map(
    (line) => `${getLocalizedText(line, 'name')}\u00a0×${line.quantity}`,
  );
  return (
    <ListRow
      title={`${order.storeName} #${order.pickupNo}`}
      subtitle={`${formatDateTime(order.createdAt)}\n${lines.join(', ')}`}
      trailing={
        <View className="items-end gap-1">
          <AmountText amount={order.total} />
          <OrderStatusTag order={order} />
        </View>
      }
    />
  );
}

export default function AdminMemberOrdersScreen({ route }: RootScreenProps<'AdminMemberOrders'>) {
  const { t } = useTranslation();
  return (
    <ScreenFrame header={<ScreenHeader title={t('admin.member.orders')} />}>
      <PagedList
        query={useMemberOrders(route.params.userId)}
        renderItem={(order) => <SupportOrderRow order={order} />}
        empty={
          <EmptyStateView
            artwork="emptyCart"
            title={t('admin.member.noOrders')}
            message={t('admin.member.noOrdersMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
