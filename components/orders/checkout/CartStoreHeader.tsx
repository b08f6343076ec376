import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import OrderModeTag from '@/components/orders/OrderModeTag';
import { AppText, Icon, type IconName, TextButton } from '@/components/shared';
import type { Checkout } from '@/hooks/orders/useCheckout';
import type { QueueEstimate } from '@/lib/api/orders';
import { formatDistance } from '@/lib/format';
import { getWaitMinutes } from '@/lib/orders/progress';

function DetailLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name={icon} size={14} color="textMuted" />
      </View>
      <AppText variant="bodySmall" color="textMuted" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

function QueueLine({ queue }: { queue: QueueEstimate }) {
  const { t } = useTranslation();
  const count = queue.ordersAheadCount;
  const length = count ? t('orders.queue.ahead', { count }) : t('orders.queue.empty');
  const wait = t('orders.queue.wait', { minutes: getWaitMinutes(queue) });
  return <DetailLine icon="clock" text={`${length} · ${wait}`} />;
}

/** Where the order goes, how far that is and how long it will take, before the member pays. */
export default function CartStoreHeader({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cart, store, distanceM, quote } = checkout;
  const storeLocation = [distanceM !== null && formatDistance(distanceM), store?.address];
  return (
    <View className="gap-1">
      <View className="-my-2 flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-2">
          <OrderModeTag mode={cart.mode} />
          <AppText variant="bodyStrong">
            {cart.storeId ? store?.name : t('orders.checkout.noStore')}
          </AppText>
        </View>
        <TextButton
          label={t('orders.checkout.change')}
          accessibilityLabel={t('orders.fix.changeStore')}
          onPress={() => navigation.navigate('OrderSetup', { isChange: true })}
        />
      </View>
      <View className="gap-1 pt-1.5">
        {store && <DetailLine icon="map-pin" text={storeLocation.filter(Boolean).join(' · ')} />}
        {cart.mode === 'drive' && cart.plate && <DetailLine icon="navigation" text={cart.plate} />}
        {cart.mode === 'delivery' && cart.address && (
          <DetailLine icon="home" text={cart.address.address} />
        )}
        {quote && <QueueLine queue={quote.queue} />}
      </View>
    </View>
  );
}
