import { screen } from '@testing-library/react-native';

import type { PickedFile } from '@/lib/device/types';
import { dropConnection, rejectWith } from '@/testing/fakeApi';
import { buildPage } from '@/testing/fixtures/account';
import { buildStaffUser, buildUser } from '@/testing/fixtures/users';
import { pressControl } from '@/testing/interactions';
import { advanceTime, renderApp, type RenderAppOptions } from '@/testing/renderApp';

const PHOTO: PickedFile = { uri: 'file:///photo.jpg', name: 'photo.jpg', formPart: new Blob([]) };

function renderMyPage(options: RenderAppOptions = {}) {
  return renderApp({ routes: [{ name: 'MemberTabs', params: { screen: 'MyPage' } }], ...options });
}

describe('level', () => {
  test("the member's own benefits are shown", async () => {
    const benefits = buildPage([
      { id: '1', level: 'BASIC', text: '기본 혜택', textEn: 'Basic' } as const,
      { id: '2', level: 'GOLD', text: '골드 혜택', textEn: 'Gold' } as const,
    ]);

    await renderMyPage({ responses: { 'GET /level-benefits': benefits } });

    expect(await screen.findByText('기본 혜택')).toBeOnTheScreen();
    expect(screen.queryByText('골드 혜택')).toBeNull();
  });

  test('the tam needed for the next level is shown', async () => {
    await renderMyPage();

    expect(screen.getByText(/GOLD까지 1탐/)).toBeOnTheScreen();
  });

  test('a GOLD member whose tam was reversed still aims at VIP', async () => {
    await renderMyPage({ user: buildUser({ level: 'GOLD', tamTotal: 39 }) });

    expect(screen.getByText(/VIP까지 61탐/)).toBeOnTheScreen();
  });
});

describe('photo', () => {
  test('a failed upload is retried without picking the photo again', async () => {
    const pickPhoto = jest.fn(async () => ({ status: 'granted', value: PHOTO }) as const);
    const { api } = await renderMyPage({
      services: { photos: { pickPhoto } },
      responses: { 'POST /me/photo': dropConnection },
    });
    await pressControl('프로필 사진 바꾸기');
    await pressControl('앨범에서 고르기');

    api.setResponses({ 'POST /me/photo': { photoUrl: '/media/new.webp' } });
    await pressControl('다시 시도');

    expect(await screen.findByText('프로필 사진을 바꿨어요.')).toBeOnTheScreen();
    expect(pickPhoto).toHaveBeenCalledTimes(1);
  });

  test('a refused upload keeps the old photo', async () => {
    const { device } = await renderMyPage({
      user: buildUser({ photoUrl: '/media/old.webp' }),
      services: { photos: { pickPhoto: async () => ({ status: 'granted', value: PHOTO }) } },
      responses: { 'POST /me/photo': rejectWith(422, 'UNSUPPORTED_IMAGE') },
    });

    await pressControl('프로필 사진 바꾸기');
    await pressControl('앨범에서 고르기');

    expect(screen.getByText(/쓸 수 없는 사진이에요/)).toBeOnTheScreen();
    expect(await device.secureStorage.getItem('session')).toContain('old.webp');
  });

  test('a denied camera links to Settings', async () => {
    const { services } = await renderMyPage({
      services: { photos: { pickPhoto: async () => ({ status: 'denied' }) } },
    });
    await pressControl('프로필 사진 바꾸기');

    await pressControl('사진 찍기');
    await pressControl('설정 열기');

    expect(services.system.openSettings).toHaveBeenCalled();
  });

  test('a denied camera leaves the gallery available', async () => {
    await renderMyPage({ services: { photos: { pickPhoto: async () => ({ status: 'denied' }) } } });
    await pressControl('프로필 사진 바꾸기');

    await pressControl('사진 찍기');

    expect(screen.getByRole('button', { name: '앨범에서 고르기' })).toBeEnabled();
  });

  test('an unavailable camera points to the gallery', async () => {
    await renderMyPage({
      services: { photos: { pickPhoto: async () => ({ status: 'unavailable' }) } },
    });
    await pressControl('프로필 사진 바꾸기');

    await pressControl('사진 찍기');

    expect(screen.getByText(/앨범에서 골라 주세요/)).toBeOnTheScreen();
  });
});

describe('lock switch', () => {
  test('it is hidden without biometrics', async () => {
    await renderMyPage({ services: { biometrics: { isAvailable: async () => false } } });
    await advanceTime(100);

    expect(screen.queryByRole('switch', { name: '생체 인증 잠금' })).toBeNull();
  });

  test('turning it on locks the next cold start, offline too', async () => {
    const authenticate = jest.fn().mockResolvedValueOnce(true).mockResolvedValue(false);
    const { api, device, restartApp } = await renderMyPage({
      services: { biometrics: { authenticate } },
    });
    const lockedUser = buildUser({ biometricLock: true });
    api.setResponses({ 'PATCH /me': lockedUser, 'GET /me': lockedUser });

    await pressControl('생체 인증 잠금', 'switch');
    await device.setNetworkConnected(false);
    await restartApp();

    expect(screen.getByText('앱이 잠겨 있어요')).toBeOnTheScreen();
  });

  test('a failed prompt changes nothing', async () => {
    const { api } = await renderMyPage({
      services: { biometrics: { authenticate: async () => false } },
    });

    await pressControl('생체 인증 잠금', 'switch');

    expect(api.getRequests('PATCH /me')).toHaveLength(0);
  });
});

describe('order notifications', () => {
  const READY_MESSAGE = { topic: 'order', id: 'order-1', status: 'ready' } as const;

  test('a ready order raises a notification', async () => {
    const { device, services } = await renderMyPage();

    await device.emitChange(READY_MESSAGE);

    expect(services.notifications.show).toHaveBeenCalledWith(
      expect.objectContaining({ title: '메뉴가 나왔어요', orderId: 'order-1' }),
    );
  });

  test('none is raised when the member turned them off', async () => {
    const { device, services } = await renderMyPage({
      user: buildUser({ notificationsEnabled: false }),
    });

    await device.emitChange(READY_MESSAGE);

    expect(services.notifications.show).not.toHaveBeenCalled();
  });

  test('without the permission, a ready order shows in the app', async () => {
    const { device } = await renderMyPage({
      services: { notifications: { getPermission: async () => 'denied' } },
    });

    await device.emitChange(READY_MESSAGE);

    expect(await screen.findByText('메뉴가 나왔어요')).toBeOnTheScreen();
  });

  test('a denied permission links to Settings', async () => {
    await renderMyPage({ services: { notifications: { getPermission: async () => 'denied' } } });

    expect(await screen.findByRole('button', { name: '설정 열기' })).toBeOnTheScreen();
  });

  test('the permission is requested with the first order, not before', async () => {
    const { device, services } = await renderMyPage({
      services: { notifications: { getPermission: async () => 'undetermined' } },
    });
    expect(services.notifications.requestPermission).not.toHaveBeenCalled();

    await device.emitChange({ topic: 'order', id: 'order-1', status: 'placed' });

    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('a press on a notification opens its order', async () => {
    const { api, device } = await renderMyPage();

    await device.pressNotification('order-7');

    expect(api.getRequests('GET /orders/{order_id}')[0]?.path).toEqual({ order_id: 'order-7' });
  });
});

test('staff switch from the console to the member tabs', async () => {
  await renderApp({
    user: buildStaffUser(),
    routes: [{ name: 'StaffTabs', params: { screen: 'MyPage' } }],
  });

  await pressControl(/회원 화면으로 전환/);

  expect(screen.getByRole('tab', { name: '홈', selected: true })).toBeOnTheScreen();
});
