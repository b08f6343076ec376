import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/lib/i18n';

import { requestPermission } from './permissions';
import type { DeviceServices } from './types';

const CHANNEL_ID = 'orders';

/** Without a channel, Android lists the notifications under "Miscellaneous" in its settings. */
async function createImmediateTrigger(): Promise<Notifications.NotificationTriggerInput> {
  if (Platform.OS !== 'android') return null;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('app.orderChannel'),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  return { channelId: CHANNEL_ID };
}

export function createNotificationsService(): DeviceServices['notifications'] {
  // Without a handler, the system drops a notification while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    requestPermission: () => requestPermission(Notifications.requestPermissionsAsync),
    async show({ title, body, orderId }) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true, data: { orderId } },
        trigger: await createImmediateTrigger(),
      });
    },
    onPress(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        const orderId = response?.notification.request.content.data?.orderId;
        if (typeof orderId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(orderId);
      }
      // The press that launched the app came before this subscription.
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
