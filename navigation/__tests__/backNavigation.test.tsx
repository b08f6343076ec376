import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { buildCardList, buildPaymentMethodPage } from '@/testing/fixtures/cards';
import { buildUser } from '@/testing/fixtures/users';
import { pressControl } from '@/testing/interactions';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { payForOrder, renderCheckout } from '@/testing/renderCheckout';

const neverRespond = () => new Promise<never>(() => {});

async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(300);
}

test('a double tap on the back button closes one screen', async () => {
  await renderApp({ routes: [{ name: 'MemberTabs' }, { name: 'Settings' }, { name: 'Devices' }] });
  const backButton = screen.getByRole('button', { name: '뒤로' });

  await act(async () => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });

  expect(screen.getByRole('heading', { name: '설정' })).toBeOnTheScreen();
});

describe('going back is blocked while a payment runs', () => {
  test('in a top-up', async () => {
    await renderApp({
      routes: [{ name: 'MemberTabs' }, { name: 'Topup', params: { cardId: 'card-1' } }],
      responses: {
        'GET /cards': buildCardList(),
        'GET /payment-methods': buildPaymentMethodPage(),
        'POST /cards/{card_id}/topup': neverRespond,
      },
    });
    await pressControl(/충전하기/);

    await pressControl('뒤로');

    expect(screen.getByRole('button', { name: /충전하기/, busy: true })).toBeOnTheScreen();
  });

  test('in checkout', async () => {
    await renderCheckout({ responses: { 'POST /orders': neverRespond } });
    await payForOrder();

    await pressControl('뒤로');

    expect(screen.getByRole('button', { name: '결제하고 주문하기' })).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    test('leads from a placed order to Home, not to checkout', async () => {
      await renderCheckout();
      await payForOrder();

      await pressHardwareBack();

      expect(screen.getByRole('tab', { name: '홈', selected: true })).toBeOnTheScreen();
    });

    test('leaves the app while it is locked', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
      const { device } = await renderApp({
        routes: [{ name: 'MemberTabs' }, { name: 'Settings' }],
        user: buildUser({ biometricLock: true }),
      });
      await device.setAppState('background');

      await pressHardwareBack();

      expect(exitApp).toHaveBeenCalled();
    });
  });
}
