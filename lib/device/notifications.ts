import * as Notifications from 'expo-notifications';

import { requestPermission } from './permissions';
import type { DeviceServices } from './types';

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
        trigger: null,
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
