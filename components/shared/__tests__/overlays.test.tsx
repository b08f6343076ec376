import '@/lib/i18n';

import Feather from '@expo/vector-icons/Feather';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, TextInput } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { FOCUSED_FIELD_MARGIN } from '@/constants/layout';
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

test('opening a sheet dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(createScope(<BottomSheet isOpen title="쿠폰" onClose={jest.fn()} />));
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a sheet scrolls to its focused field when the keyboard has opened', () => {
  const sheet = (
    <BottomSheet isOpen title="주문 거절" onClose={jest.fn()}>
      <TextInput />
    </BottomSheet>
  );
  render(createScope(sheet));
  const input = screen.UNSAFE_getByType(TextInput).instance;
  input.measureLayout = (_content: unknown, onMeasure: (...frame: number[]) => void) =>
    onMeasure(0, 400, 350, 56);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } });

  const [, handleKeyboardDidShow] = jest.mocked(KeyboardEvents.addListener).mock.lastCall ?? [];
  handleKeyboardDidShow?.(KeyboardController.state());

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({
    y: 400 + 56 + FOCUSED_FIELD_MARGIN - 200,
  });
});

describe('a nested modal unmounts before its parent', () => {
  function createNestedSheets(isOpen: boolean) {
    return (
      <BottomSheet isOpen={isOpen} title="쿠폰" onClose={jest.fn()}>
        <BottomSheet isOpen title="사용 조건" onClose={jest.fn()} />
      </BottomSheet>
    );
  }

  test.each([
    ['the parent closes', createScope(createNestedSheets(false))],
    ['the app locks', createScope(createNestedSheets(true), true)],
  ])('when %s', (_cause, nextScope) => {
    render(createScope(createNestedSheets(true)));
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(2);

    screen.rerender(nextScope);

    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
  });
});

test('a toast disappears by itself', () => {
  render(createScope(null));
  act(() => showToast('저장했어요'));
  expect(screen.getByText('저장했어요')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(DURATIONS.toast));
  expect(screen.queryByText('저장했어요')).toBeNull();
});
