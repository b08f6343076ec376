import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page, Request } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '@/lib/i18n';

import { writeContactSheets } from './contactSheets';
import { expect, test } from './fixtures';
import { emulateFontScale } from './fontScale';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DURATION_MS = 700;

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const DEFAULT_VARIANTS = [
  { id: 'ko-light', locale: 'ko', colorScheme: 'light', viewport: PHONE_VIEWPORT },
  { id: 'en-dark', locale: 'en', colorScheme: 'dark', viewport: SMALL_PHONE_VIEWPORT },
] as const;
const LARGE_TEXT_VARIANTS = [
  { id: 'large-text', locale: 'ko', colorScheme: 'light', viewport: PHONE_VIEWPORT },
] as const;

/** Set E2E_FONT_SCALE to 2 to capture every screen and state at 200% font size instead. */
const FONT_SCALE = Number(process.env.E2E_FONT_SCALE ?? 1);
const VARIANTS = FONT_SCALE === 1 ? DEFAULT_VARIANTS : LARGE_TEXT_VARIANTS;

export interface ScreenCapture {
  name: string;
  /** A state of a screen (empty, refusal, offline...) is captured in the first variant only. */
  isState?: boolean;
  /** Opens the app and waits for the screen's content. `t` gives the variant's texts. */
  show(page: Page, t: TFunction): Promise<unknown>;
}

/** Declares one test per capture, which writes its image and runs axe on it. */
export function captureScreens(area: string, captures: ScreenCapture[]): void {
  for (const { id, locale, colorScheme, viewport } of VARIANTS) {
    const directory = path.join(OUTPUT_DIRECTORY, area, id);
    const variantCaptures = captures.filter(({ isState }) => !isState || id === VARIANTS[0].id);

    test.describe(`${area} ${id}`, () => {
      test.use({ locale, colorScheme, viewport, deviceScaleFactor: 2 });

      for (const { name, show } of variantCaptures) {
        test(name, async ({ page }) => {
          if (FONT_SCALE !== 1) await emulateFontScale(page, FONT_SCALE);
          const pendingRequests = trackPendingRequests(page);
          await show(page, i18n.getFixedT(locale));
          await waitUntilSettled(page, pendingRequests);
          await page.screenshot({ path: path.join(directory, `${name}.png`) });
          expect(await findSeriousViolations(page)).toEqual([]);
        });
      }

      test.afterAll(({ browser }) =>
        writeContactSheets(browser, {
          imagePaths: variantCaptures.map(({ name }) => path.join(directory, `${name}.png`)),
          imageWidth: viewport.width,
          outputPrefix: path.join(OUTPUT_DIRECTORY, `${area}-${id}`),
        }),
      );
    });
  }
}

function trackPendingRequests(page: Page): Set<Request> {
  const requests = new Set<Request>();
  page.on('request', (request) => requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  page.on('domcontentloaded', () => requests.clear());
  return requests;
}

/** Waits for images only, so that a capture can hold an API request to show a loading state. */
async function waitUntilSettled(page: Page, pendingRequests: Set<Request>): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS / 2);
  await expect
    .poll(() => [...pendingRequests].filter((request) => request.resourceType() === 'image').length)
    .toBe(0);
  await page.waitForTimeout(ANIMATION_DURATION_MS / 2);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // These concern the preview's HTML page and keyboard scrolling, which a phone does not have.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 240)}`),
    );
}
