import type { DeviceServices } from '@/lib/device/types';

const CLOSE_POLL_INTERVAL_MS = 500;

/** Opens `url` in a popup. The page public/return.html reports the address that it returns to. */
function openAuthSession(url: string): Promise<string | null> {
  const popup = window.open(url, '_blank', 'width=420,height=720');
  const channel = new BroadcastChannel('authSession');
  return new Promise((resolve) => {
    function finishSession(returnedUrl: string | null) {
      clearInterval(closeTimer);
      channel.close();
      resolve(returnedUrl);
    }
    const closeTimer = setInterval(() => {
      // The popup closes itself right after posting, so its message may still be on the way.
      if (popup?.closed !== false) setTimeout(finishSession, CLOSE_POLL_INTERVAL_MS, null);
    }, CLOSE_POLL_INTERVAL_MS);
    channel.onmessage = ({ data }) => finishSession(data);
  });
}

export const browserWindowService: DeviceServices['browser'] = {
  openPage: async (url) => void window.open(url, '_blank', 'noopener'),
  createReturnUrl: () => `${window.location.origin}/return.html`,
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
