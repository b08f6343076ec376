import RewardListener from '@/components/coupons/RewardListener';
import NewOrderListener from '@/components/staff/NewOrderListener';
import { useOrderNotifications } from '@/hooks/account/useOrderNotifications';
import { useIsConsoleActive } from '@/hooks/app/useIsConsoleActive';
import { useLiveUpdates } from '@/hooks/app/useLiveUpdates';
import { usePendingGiftLink } from '@/hooks/app/usePendingGiftLink';
import { useSessionSync } from '@/hooks/app/useSessionSync';

/** Mounted beside the signed-in navigator once it is ready, whichever screen is open. */
export default function GlobalListeners() {
  useSessionSync();
  useLiveUpdates();
  useOrderNotifications();
  usePendingGiftLink();
  return useIsConsoleActive() ? <NewOrderListener /> : <RewardListener />;
}
