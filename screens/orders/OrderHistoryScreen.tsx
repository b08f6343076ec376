import { useTranslation } from 'react-i18next';

import OrderHistoryCard from '@/components/orders/OrderHistoryCard';
import {
  EmptyStateView,
  PagedList,
  ScreenFrame,
  ScreenHeader,
  Skeleton,
} from '@/components/shared';
import { useOrderHistory } from '@/hooks/orders/useOrders';
import { useReorder } from '@/hooks/orders/useReorder';
import type { RootScreenProps } from '@/types/navigation';

const SKELETON = [0, 1, 2, 3].map((index) => (
  <Skeleton key={index} className="h-36 rounded-card" />
));

export default function OrderHistoryScreen({ navigation }: RootScreenProps<'OrderHistory'>) {
  const { t } = useTranslation();
  const query = useOrderHistory();
  const reorder = useReorder();
  return (
    <ScreenFrame header={<ScreenHeader title={t('orders.history.title')} />}>
      <PagedList
        query={query}
        layout="cards"
        skeleton={SKELETON}
        renderItem={(order) => (
          <OrderHistoryCard
            order={order}
            onPress={() => navigation.navigate('OrderStatus', { orderId: order.id })}
            onReorder={() => reorder(order)}
          />
        )}
        empty={
          <EmptyStateView
            artwork="emptyCart"
            title={t('orders.history.emptyTitle')}
            message={t('orders.history.emptyMessage')}
            action={{
              label: t('orders.history.startOrder'),
              onPress: () => navigation.popTo('MemberTabs', { screen: 'Order' }),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}
