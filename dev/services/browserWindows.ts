import type { DeviceServices } from '@/lib/device/types';

const CLOSE_POLL_INTERVAL_MS = 500;

/** A browser cannot return to `hanjan://`, so the session ends when its popup closes. */
function openAuthSession(url: string): Promise<null> {
  const popup = window.open(url, '_blank', 'width=420,height=720');
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      if (popup && !popup.closed) return;
      clearInterval(timer);
      resolve(null);
    }, CLOSE_POLL_INTERVAL_MS);
  });
}

export const browserWindowService: DeviceServices['browser'] = {
  openPage: async (url) => void window.open(url, '_blank', 'noopener'),
  openAuthSession,
};

/** The preview's own address is its deep link: `/g/<claimCode>` opens a gift. */
export const browserLinksService: DeviceServices['links'] = {
  subscribe(listener) {
    listener(window.location.href);
    window.history.replaceState(null, '', '/');
    return () => {};
  },
};
