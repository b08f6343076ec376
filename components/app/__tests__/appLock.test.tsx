import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { ServiceOverrides } from '@/testing/fakeDevice';
import { buildUser } from '@/testing/fixtures/users';
import { enterText, pressControl } from '@/testing/interactions';
import { advanceTime, renderApp } from '@/testing/renderApp';
import type { StackRoute } from '@/testing/routes';

const LOCK_TITLE = '앱이 잠겨 있어요';

/** Starts with the lock on. Each prompt stays open until `answerPrompt` is called. */
async function renderLockedApp(routes?: StackRoute[], services?: ServiceOverrides) {
  let resolvePrompt: (isVerified: boolean) => void;
  const authenticate = jest.fn(() => new Promise<boolean>((resolve) => (resolvePrompt = resolve)));
  const app = await renderApp({
    routes,
    user: buildUser({ biometricLock: true }),
    services: { ...services, biometrics: { authenticate } },
  });

  async function answerPrompt(isVerified: boolean) {
    resolvePrompt(isVerified);
    await advanceTime(0);
    await advanceTime(0);
  }
  return { ...app, authenticate, answerPrompt };
}

test('acceptance 12: with the lock on, reopening the app prompts before Home', async () => {
  const { api, authenticate, answerPrompt } = await renderLockedApp();

  expect(authenticate).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('tab', { name: '홈', includeHiddenElements: true })).toBeNull();
  expect(api.getRequests('GET /home')).toHaveLength(0);

  await answerPrompt(true);

  expect(screen.getByRole('tab', { name: '홈', selected: true })).toBeOnTheScreen();
});

test('a failed prompt leaves the app locked', async () => {
  const { answerPrompt } = await renderLockedApp();

  await answerPrompt(false);

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('a prompt that makes the app inactive, then active, is not repeated', async () => {
  const { device, authenticate, answerPrompt } = await renderLockedApp();

  await device.setAppState('inactive');
  await answerPrompt(false);
  await device.setAppState('active');

  expect(authenticate).toHaveBeenCalledTimes(1);
});

test('a passcode screen that sends the app to the background does not lock it again', async () => {
  const { device, authenticate, answerPrompt } = await renderLockedApp(undefined, {
    appState: { isSystemUiOpen: () => true },
  });

  await device.setAppState('background');
  await answerPrompt(true);
  await device.setAppState('active');

  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  expect(authenticate).toHaveBeenCalledTimes(1);
});

test('a prompt that never resolves can be retried', async () => {
  const { authenticate } = await renderLockedApp();

  await pressControl('잠금 해제');
  await pressControl('잠금 해제');

  expect(authenticate).toHaveBeenCalledTimes(3);
});

test('a prompt that never resolves leaves sign-in by code possible', async () => {
  await renderLockedApp();

  await pressControl('인증번호로 다시 로그인');

  expect(screen.getByRole('button', { name: '인증번호 받기' })).toBeOnTheScreen();
});

test('a return from the background hides the account and prompts again', async () => {
  const { device, authenticate, answerPrompt } = await renderLockedApp();
  await answerPrompt(true);

  await device.setAppState('background');
  await device.setAppState('active');

  expect(screen.queryByRole('tab', { name: '홈' })).toBeNull();
  expect(authenticate).toHaveBeenCalledTimes(2);
});

test('typed text survives the lock', async () => {
  const { device, answerPrompt } = await renderLockedApp([{ name: 'EditProfile' }]);
  await answerPrompt(true);
  await enterText('닉네임', '쓰던 이름');

  await device.setAppState('background');
  await device.setAppState('active');
  await answerPrompt(true);

  expect(screen.getByDisplayValue('쓰던 이름')).toBeOnTheScreen();
});

test('a share sheet that stays in front for over a minute locks the app', async () => {
  const { device, answerPrompt } = await renderLockedApp([{ name: 'Settings' }], {
    appState: { isSystemUiOpen: () => true },
  });
  await answerPrompt(true);

  await device.setAppState('background');
  await advanceTime(61_000);
  await device.setAppState('active');

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('a deep link opens only after the unlock', async () => {
  const { api, device, answerPrompt } = await renderLockedApp();

  await device.openLink('hanjan://g/claim-1');
  expect(api.getRequests('GET /gifts/{claim_code}')).toHaveLength(0);
  await answerPrompt(true);

  expect(api.getRequests('GET /gifts/{claim_code}')).not.toHaveLength(0);
});

test('with the lock off, the app switcher still shows only a cover', async () => {
  const { device, services } = await renderApp();

  await device.setAppState('inactive');

  expect(screen.getByTestId('snapshot-cover')).toBeOnTheScreen();
  expect(services.system.protectSnapshot).toHaveBeenCalled();
});

test('a permission dialog has the app behind it, not the cover', async () => {
  const { device, answerPrompt } = await renderLockedApp([{ name: 'Settings' }], {
    appState: { isSystemUiOpen: () => true },
  });
  await answerPrompt(true);

  await device.setAppState(Platform.OS === 'android' ? 'background' : 'inactive');

  expect(screen.queryByTestId('snapshot-cover')).toBeNull();
});

test('with the lock off, a return from the background needs no prompt', async () => {
  const { device, services } = await renderApp();

  await device.setAppState('background');
  await device.setAppState('active');

  expect(screen.queryByTestId('snapshot-cover')).toBeNull();
  expect(services.biometrics.authenticate).not.toHaveBeenCalled();
});
