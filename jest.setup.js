require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
require('react-native-reanimated').setUpTests();

// jest-expo's native mock lacks the function that Android's selection haptic calls.
jest.mock('expo-haptics');
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The presets' window has a font scale of 2, which selects the layouts for large text.
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
require('react-native').Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });

// Timers of animations would otherwise fire after the test file has ended.
jest.useFakeTimers();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 3_000 });

// React, Reanimated and the fake timers capture a stack trace per element, worklet and timer.
// Jest's limit of 100 frames makes that a large share of a test's time.
Error.stackTraceLimit = 10;
