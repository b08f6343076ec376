import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import OrderModeTag from '@/components/orders/OrderModeTag';
import {
  AppText,
  Icon,
  InlineNotice,
  NumeralText,
  SurfaceCard,
  Tag,
  type IconName,
} from '@/components/shared';
import { formatPhoneNumber } from '@/lib/format';

import BoardOrderActions, { type BoardOrderActionsProps } from './BoardOrderActions';
import BoardOrderLines from './BoardOrderLines';
import OrderAge from './OrderAge';

interface OrderDetailLineProps {
  icon: IconName;
  text: string | null;
  children?: ReactNode;
}

function OrderDetailLine({ icon, text, children }: OrderDetailLineProps) {
  if (!text) return null;
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={15} color="textMuted" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
        <AppText variant="buttonSmall" selectable className="shrink">
          {text}
        </AppText>
        {children}
      </View>
    </View>
  );
}

export default function BoardOrderCard(props: BoardOrderActionsProps) {
  const { t } = useTranslation();
  const { order } = props;
  const { plate, deliveryAddress, contactPhone } = order;
  return (
    <SurfaceCard
      testID={`board-order-${order.pickupNo}`}
      isSelected={order.status === 'placed' || order.arrivedAt !== null}
      className="gap-2.5 pt-3"
    >
      <View className="flex-row items-center gap-2">
        <NumeralText value={order.pickupNo} variant="numeralMd" role="heading" />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <View className="max-w-full">
            <OrderModeTag mode={order.mode} />
          </View>
          <AppText variant="bodySmall" color="textMuted" numberOfLines={1} className="max-w-full">
            {order.nickname}
          </AppText>
        </View>
        <OrderAge order={order} />
      </View>

      {(plate ?? deliveryAddress) && (
        <View className="gap-1.5 rounded-control bg-surface-muted px-3.5 py-2.5">
          <OrderDetailLine icon="navigation" text={plate}>
            {order.arrivedAt && (
              <Tag tone="primarySolid" icon="map-pin" label={t('staff.board.arrived')} />
            )}
          </OrderDetailLine>
          <OrderDetailLine icon="map-pin" text={deliveryAddress} />
          <OrderDetailLine
            icon="phone"
            text={deliveryAddress && contactPhone && formatPhoneNumber(contactPhone)}
          />
        </View>
      )}
      <BoardOrderLines lines={order.items} />
      {order.note ? (
        <InlineNotice tone="reward" icon="message-square" message={order.note} />
      ) : null}
      <BoardOrderActions {...props} />
    </SurfaceCard>
  );
}
