import type { BrowserContextOptions } from '@playwright/test';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'ko-KR',
  timezoneId: 'Asia/Seoul',
  colorScheme: 'light',
} satisfies BrowserContextOptions;
