import { resolveMediaUrl } from '@/lib/api/mediaUrl';

import { useAppRuntime } from './useAppRuntime';

/** Turns an image URL from the server into one that `Image` can load. */
export function useMediaUrl(url: string | null | undefined): string | undefined {
  const { apiUrl } = useAppRuntime().config;
  return url ? resolveMediaUrl(apiUrl, url) : undefined;
}
