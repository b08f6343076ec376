import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText, AppText, Button, MenuImage, SurfaceCard } from '@/components/shared';
import { useLineText } from '@/hooks/orders/useLineText';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useIsCompactLayout } from '@/hooks/shared/useIsCompactLayout';
import { useIsLargeText } from '@/hooks/shared/useIsLargeText';
import type { OrderSummary } from '@/lib/api/orders';
import { isOrderOpen } from '@/lib/orders/progress';

import OrderStatusTag from './OrderStatusTag';

interface OrderHistoryCardProps {
  order: OrderSummary;
  onPress: () => void;
  onReorder: () => void;
}

export default function OrderHistoryCard({ order, onPress, onReorder }: OrderHistoryCardProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const title = useLineText().getOrderTitle(order.items);
  const imageSize = useIsCompactLayout() ? 48 : 72;
  const [firstLine] = order.items;
  const isOpen = isOrderOpen(order);
  const isButtonBelow = useIsLargeText() && !isOpen;
  return (
    <View>
      <SurfaceCard onPress={onPress} isSelected={isOpen} className="gap-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <AppText variant="bodySmall" color="textMuted">
            {formatDateTime(order.createdAt)}
          </AppText>
          <OrderStatusTag order={order} />
        </View>
        <View className="flex-row gap-3">
          <MenuImage imageUrl={firstLine?.thumbnailUrl} tint={firstLine?.tint} size={imageSize} />
          <View className="flex-1">
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="bodySmall" color="textMuted">
              {order.storeName} · {t(`orders.mode.${order.mode}`)}
            </AppText>
            <View className={`min-h-10 justify-end ${isButtonBelow ? 'pb-14' : 'pb-1.5'}`}>
              <AmountText amount={order.total} color={order.refundedAt ? 'textMuted' : 'text'} />
            </View>
          </View>
        </View>
      </SurfaceCard>
      {/* A sibling of the card, because buttons cannot nest. */}
      {!isOpen && (
        <Button
          label={t('orders.history.reorder')}
          accessibilityLabel={t('orders.history.reorderLabel', { name: title })}
          variant="soft"
          size="pill"
          onPress={onReorder}
          className="absolute bottom-3.5 right-4"
        />
      )}
    </View>
  );
}
