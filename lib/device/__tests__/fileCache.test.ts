import { fileCacheService } from '../fileCache';

const KEY = 'tanstack-query-["stores"]';

test('a value replaces the previous one of its key', async () => {
  await fileCacheService.setItem(KEY, '성수 DT점');
  await fileCacheService.setItem(KEY, '강남점');

  expect(await fileCacheService.getItem(KEY)).toBe('강남점');
});

test('a removed key reads as null', async () => {
  await fileCacheService.setItem(KEY, '강남점');
  await fileCacheService.removeItem(KEY);

  expect(await fileCacheService.getItem(KEY)).toBeNull();
});
