import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import OrderStatusTag from '@/components/orders/OrderStatusTag';
import { AppText, Icon, MenuImage, NumeralText, SurfaceCard } from '@/components/shared';
import { useLineText } from '@/hooks/orders/useLineText';
import type { OrderSummary } from '@/lib/api/orders';

export default function OpenOrderCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getOrderTitle } = useLineText();
  const [firstLine] = order.items;
  return (
    <SurfaceCard
      isPadded={false}
      isSelected={order.status === 'ready' && order.mode !== 'delivery'}
      onPress={() => navigation.navigate('OrderStatus', { orderId: order.id })}
      className="flex-row items-center gap-3 p-3"
    >
      <MenuImage imageUrl={firstLine?.thumbnailUrl} tint={firstLine?.tint} size={52} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <OrderStatusTag order={order} />
          <AppText variant="caption" color="textMuted" numberOfLines={1} className="shrink">
            {order.storeName}
          </AppText>
        </View>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {getOrderTitle(order.items)}
        </AppText>
      </View>
      <View className="flex-row items-center gap-0.5">
        <NumeralText
          value={order.pickupNo}
          unit={t('home.pickupNumberUnit')}
          variant="numeralSm"
          color="primary"
        />
        <Icon name="chevron-right" size={18} color="textMuted" />
      </View>
    </SurfaceCard>
  );
}
