import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/hooks/app/useApi';
import { useChangeListener } from '@/hooks/app/useChangeListener';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import { showToast } from '@/stores/toastStore';

/** Notifies the member when an order is ready or on its way, and opens it on a press. */
export function useOrderNotifications(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const api = useApi();
  const { notifications } = useDeviceServices();
  const { notificationsEnabled } = useCurrentUser();

  async function requestPermissionOnce() {
    if ((await notifications.getPermission()) === 'undetermined') {
      await notifications.requestPermission();
    }
  }

  async function notifyMember(orderId: string, status: 'ready' | 'out_for_delivery') {
    const order = await api.orders.getOrder(orderId).catch(() => null);
    // Nobody collects a delivery, so its member hears only that it has left.
    if (status === 'ready' && order?.mode === 'delivery') return;
    const title = t(`account.orderPush.${status}`);
    const body =
      order && status === 'ready'
        ? t('account.orderPush.pickupNumber', { pickupNo: order.pickupNo })
        : t('account.orderPush.openOrder');
    if ((await notifications.getPermission()) !== 'granted') return showToast(title);
    await notifications.show({ title, body, orderId });
  }

  useChangeListener('order', ({ id, status }) => {
    if (!id || !notificationsEnabled) return;
    if (status === 'placed') void requestPermissionOnce();
    if (status === 'ready' || status === 'out_for_delivery') void notifyMember(id, status);
  });

  useEffect(
    () => notifications.onPress((orderId) => navigation.navigate('OrderStatus', { orderId })),
    [notifications, navigation],
  );
}
