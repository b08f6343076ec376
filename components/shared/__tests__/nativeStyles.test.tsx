/** Other tests render without NativeWind's runtime, and the browser uses real CSS. */
import { screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import type { ColorSchemeName } from '@/constants/colors';
import { pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const css = execFileSync('node_modules/.bin/tailwindcss', ['--input', 'global.css'], {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  stdio: 'pipe',
}).toString();

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

async function renderDialogButton(theme: ColorSchemeName) {
  await renderApp({
    routes: [{ name: 'MemberTabs', params: { screen: 'MyPage' } }],
    preferences: { theme },
  });
  await pressControl('로그아웃');
  return screen.getByRole('button', { name: '취소' });
}

test.each([
  ['light', 'rgba(245, 240, 234, 1)'],
  ['dark', 'rgba(54, 47, 42, 1)'],
] as const)('a colour class in a modal follows the %s theme', async (theme, backgroundColor) => {
  expect(await renderDialogButton(theme)).toHaveStyle({ backgroundColor });
});

test('an animated control keeps the styles of its classes', async () => {
  expect(await renderDialogButton('light')).toHaveStyle({ minHeight: 56, borderRadius: 16 });
});
