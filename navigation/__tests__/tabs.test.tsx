import { screen } from '@testing-library/react-native';

import { buildStore } from '@/testing/fixtures/catalog';
import { buildOperatorUser, buildStaffUser } from '@/testing/fixtures/users';
import { pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

test('a member starts on the Home tab', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', { name: '홈', selected: true })).toBeOnTheScreen();
});

test('staff start on the console, which has no Admin tab', async () => {
  await renderApp({ user: buildStaffUser() });

  expect(await screen.findByRole('tab', { name: '계산대' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: '관리' })).toBeNull();
});

test('an operator who has chosen no store starts on the Admin tab', async () => {
  await renderApp({ user: buildOperatorUser() });

  expect(await screen.findByRole('tab', { name: '관리', selected: true })).toBeOnTheScreen();
});

test("an operator receives the chosen store's messages again after a reconnect", async () => {
  const { device, services } = await renderApp({
    user: buildOperatorUser(),
    preferences: { consoleStoreId: 'store-7' },
  });

  await device.setPushConnected(false);
  await device.setPushConnected(true);

  expect(jest.mocked(services.push.subscribeStore).mock.calls).toEqual([['store-7'], ['store-7']]);
});

test('an operator chooses a store before seeing its orders', async () => {
  const { api } = await renderApp({
    user: buildOperatorUser(),
    responses: { 'GET /stores': { items: [buildStore({ id: 'store-7', name: '서울숲점' })] } },
  });

  await pressControl('주문', 'tab');
  await pressControl('매장 선택');
  await pressControl(/서울숲점/, 'radio');

  expect(api.getRequests('GET /staff/orders')[0]?.query).toEqual({ storeId: 'store-7' });
});

test('staff who lose their role leave the console', async () => {
  const { api, device } = await renderApp({ user: buildStaffUser() });

  api.setResponses({ 'GET /me': buildStaffUser({ role: 'member', storeId: null }) });
  await device.emitChange({ topic: 'user' });

  expect(await screen.findByRole('tab', { name: '홈', selected: true })).toBeOnTheScreen();
});
