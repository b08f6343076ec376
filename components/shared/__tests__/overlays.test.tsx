import '@/lib/i18n';

import Feather from '@expo/vector-icons/Feather';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DURATIONS } from '@/constants/motion';
import { showToast } from '@/stores/toastStore';

import { BottomSheet, OverlayScope } from '..';

beforeAll(Feather.loadFont);

function createScope(children: ReactNode, isSuspended = false) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <OverlayScope isSuspended={isSuspended}>{children}</OverlayScope>
    </SafeAreaInsetsContext>
  );
}

test("Android's back button closes a sheet", () => {
  const onClose = jest.fn();
  render(createScope(<BottomSheet isOpen title="쿠폰" onClose={onClose} />));
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalled();
});

test('a closing sheet keeps its last content', () => {
  render(createScope(<BottomSheet isOpen title="쿠폰" onClose={jest.fn()} />));
  screen.rerender(createScope(<BottomSheet isOpen={false} title="" onClose={jest.fn()} />));
  expect(screen.getByText('쿠폰')).toBeOnTheScreen();
});

test('an open sheet is hidden while the app is locked', () => {
  const sheet = <BottomSheet isOpen title="쿠폰" onClose={jest.fn()} />;
  render(createScope(sheet));
  screen.rerender(createScope(sheet, true));
  expect(screen.queryByText('쿠폰')).toBeNull();
});

test('a toast disappears by itself', () => {
  render(createScope(null));
  act(() => showToast('저장했어요'));
  expect(screen.getByText('저장했어요')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(DURATIONS.toast));
  expect(screen.queryByText('저장했어요')).toBeNull();
});
