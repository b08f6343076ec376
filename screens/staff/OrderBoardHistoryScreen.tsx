import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import OrderStatusTag from '@/components/orders/OrderStatusTag';
import {
  AmountText,
  EmptyStateView,
  ListRow,
  NumeralText,
  PagedList,
  ScreenFrame,
  ScreenHeader,
  SegmentedControl,
} from '@/components/shared';
import ClosedOrderSheet from '@/components/staff/ClosedOrderSheet';
import { useLineText } from '@/hooks/orders/useLineText';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useClosedOrders } from '@/hooks/staff/useBoardOrders';
import type { BoardOrder } from '@/lib/api/staff';

/** Calendar days, today included: an order of 7 days ago can still be refunded. */
const REFUNDABLE_DAY_COUNT = 8;

function ClosedOrderRow({ order, onPress }: { order: BoardOrder; onPress: () => void }) {
  const { formatRecentTime } = useFormatters();
  const { getOrderTitle } = useLineText();
  return (
    <ListRow
      leading={<NumeralText value={order.pickupNo} variant="numeralSm" className="min-w-9" />}
      title={getOrderTitle(order.items)}
      subtitle={`${formatRecentTime(order.closedAt ?? order.createdAt)} · ${order.nickname}`}
      trailing={
        <View className="items-end gap-1">
          <AmountText amount={order.total} color={order.refundedAt ? 'textMuted' : 'text'} />
          <OrderStatusTag order={order} />
        </View>
      }
      onPress={onPress}
    />
  );
}

export default function OrderBoardHistoryScreen() {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(1);
  const [openOrderId, setOpenOrderId] = useState<string | null>(null);
  const query = useClosedOrders(dayCount);
  return (
    <ScreenFrame header={<ScreenHeader title={t('staff.history.title')} />}>
      <View className="px-5 pb-1.5 pt-1">
        <SegmentedControl
          options={[
            { value: 1, label: t('staff.history.today') },
            { value: REFUNDABLE_DAY_COUNT, label: t('staff.history.week') },
          ]}
          value={dayCount}
          onChange={setDayCount}
        />
      </View>
      <PagedList
        key={dayCount}
        query={query}
        renderItem={(order) => (
          <ClosedOrderRow order={order} onPress={() => setOpenOrderId(order.id)} />
        )}
        empty={
          <EmptyStateView
            artwork="emptyCart"
            title={t('staff.history.empty')}
            message={t('staff.history.emptyMessage')}
          />
        }
      />
      <ClosedOrderSheet
        order={query.data?.find(({ id }) => id === openOrderId)}
        onClose={() => setOpenOrderId(null)}
      />
    </ScreenFrame>
  );
}
