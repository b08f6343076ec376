import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** Runs in the page, so it refers to nothing else in this module. */
function scaleMountedText(fontScale: number): void {
  const scaledElements = new WeakSet<Element>();

  // react-native-web drops the two props that limit scaling, so they are read from React's tree.
  function getScale(fiber: Fiber | null): number {
    if (!fiber) return fontScale;
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    return getScale(fiber.return);
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      const scale = getScale(fiber ?? null);
      for (const property of ['fontSize', 'lineHeight'] as const) {
        const value = element.style[property];
        if (value) element.style[property] = `calc(${value} * ${scale})`;
      }
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Emulates the phone's font size setting, which react-native-web fixes at 1. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(scaleMountedText, fontScale);
  await page.route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}
