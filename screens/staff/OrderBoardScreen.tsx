import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyStateView,
  FilterPillBar,
  IconButton,
  PagedList,
  ScreenFrame,
  Skeleton,
} from '@/components/shared';
import BoardConnectionNotice from '@/components/staff/BoardConnectionNotice';
import BoardOrderCard from '@/components/staff/BoardOrderCard';
import ConsoleHeader from '@/components/staff/ConsoleHeader';
import RejectOrderSheet from '@/components/staff/RejectOrderSheet';
import StoreStatusButton from '@/components/staff/StoreStatusButton';
import { useBoardOrders } from '@/hooks/staff/useBoardOrders';
import { usePressCooldown } from '@/hooks/staff/usePressCooldown';
import { BOARD_FILTERS, filterOrders, type BoardFilter } from '@/lib/staff/board';
import type { StaffTabParamList } from '@/types/navigation';

const SKELETON = [0, 1, 2].map((index) => <Skeleton key={index} className="h-44 rounded-card" />);

function BoardHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ConsoleHeader
      title={t('staff.board.title')}
      actions={
        <>
          <StoreStatusButton />
          <IconButton
            icon="file-text"
            label={t('staff.history.title')}
            onPress={() => navigation.navigate('OrderBoardHistory')}
          />
        </>
      }
    />
  );
}

export default function OrderBoardScreen({
  navigation,
}: BottomTabScreenProps<StaffTabParamList, 'OrderBoard'>) {
  const { t } = useTranslation();
  const query = useBoardOrders();
  const [filter, setFilter] = useState<BoardFilter>('all');
  const [rejectedOrderId, setRejectedOrderId] = useState<string | null>(null);
  const { isCoolingDown, startCooldown } = usePressCooldown();
  const orders = query.data ?? [];
  const newOrderCount = filterOrders(orders, 'placed').length;

  useEffect(
    () => navigation.setOptions({ tabBarBadge: newOrderCount }),
    [navigation, newOrderCount],
  );

  // Until the orders load, a count of 0 would tell staff that nothing is waiting.
  const filterOptions = BOARD_FILTERS.map((value) => {
    const name = t(`staff.board.filter.${value}`);
    return { value, label: query.data ? `${name} ${filterOrders(orders, value).length}` : name };
  });

  return (
    <ScreenFrame header={<BoardHeader />}>
      <View className="gap-3 px-5 pb-1.5 pt-2">
        <BoardConnectionNotice />
        <FilterPillBar
          accessibilityLabel={t('staff.history.status')}
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <View className="flex-1" style={{ pointerEvents: isCoolingDown ? 'none' : 'auto' }}>
        <PagedList
          key={filter}
          query={{
            data: query.data && filterOrders(orders, filter),
            error: query.error,
            refetch: query.refetch,
          }}
          layout="cards"
          isStaleNoticeHidden
          renderItem={(order) => (
            <BoardOrderCard order={order} onAdvance={startCooldown} onReject={setRejectedOrderId} />
          )}
          skeleton={SKELETON}
          empty={
            <EmptyStateView
              artwork="emptyCart"
              title={t(`staff.board.empty.${filter}`)}
              message={t('staff.board.emptyMessage')}
            />
          }
        />
      </View>
      <RejectOrderSheet
        order={orders.find(({ id }) => id === rejectedOrderId)}
        onClose={() => setRejectedOrderId(null)}
      />
    </ScreenFrame>
  );
}
