import { Platform } from 'react-native';

import { createNotificationsService } from '../notifications';

const mockGetPermissions = jest.fn();
const mockSchedule = jest.fn();
const mockGetLastResponse = jest.fn();

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync() {},
  setNotificationHandler() {},
  getPermissionsAsync: () => mockGetPermissions(),
  scheduleNotificationAsync: (request: unknown) => mockSchedule(request),
  getLastNotificationResponse: () => mockGetLastResponse(),
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expected) => {
  mockGetPermissions.mockResolvedValue(response);

  expect(await createNotificationsService().getPermission()).toBe(expected);
});

test('a notification is shown at once and carries its order', async () => {
  await createNotificationsService().show({ title: 'Ready', body: 'No. 7', orderId: 'order-1' });

  expect(mockSchedule).toHaveBeenCalledWith({
    content: { title: 'Ready', body: 'No. 7', sound: true, data: { orderId: 'order-1' } },
    trigger: Platform.OS === 'android' ? { channelId: 'orders' } : null,
  });
});

test('the press that launched the app reaches a later listener', () => {
  const content = { data: { orderId: 'order-1' } };
  mockGetLastResponse.mockReturnValue({ notification: { request: { content } } });
  const listener = jest.fn();

  createNotificationsService().onPress(listener);

  expect(listener).toHaveBeenCalledWith('order-1');
});
