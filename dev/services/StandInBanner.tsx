import { useEffect } from 'react';
import { Pressable, Text } from 'react-native';
import { create } from 'zustand';

const DISPLAY_DURATION_MS = 6_000;

interface Banner {
  title: string;
  body: string;
  orderId?: string;
}

const useBannerStore = create<{ banner: Banner | null }>(() => ({ banner: null }));
const pressListeners = new Set<(orderId: string) => void>();

export function showBanner(banner: Banner | null): void {
  useBannerStore.setState({ banner });
}

export function onBannerPress(listener: (orderId: string) => void) {
  pressListeners.add(listener);
  return () => void pressListeners.delete(listener);
}

/** Stands in for what a phone draws outside the app: a notification or the share sheet. */
export default function StandInBanner() {
  const banner = useBannerStore((state) => state.banner);

  useEffect(() => {
    const timer = setTimeout(showBanner, DISPLAY_DURATION_MS, null);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) return null;
  const { title, body, orderId } = banner;
  return (
    <Pressable
      role="alert"
      testID="system-banner"
      className="absolute inset-x-2 top-2 gap-0.5 rounded-[18px] bg-ink px-4 py-3"
      onPress={() => {
        showBanner(null);
        if (orderId) pressListeners.forEach((listener) => listener(orderId));
      }}
    >
      <Text className="font-[Pretendard-Bold] text-[14px] text-white">{title}</Text>
      <Text selectable className="font-[Pretendard-Medium] text-[13px] text-white">
        {body}
      </Text>
    </Pressable>
  );
}
