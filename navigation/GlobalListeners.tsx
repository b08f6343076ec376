import RewardListener from '@/components/coupons/RewardListener';
import NewOrderListener from '@/components/staff/NewOrderListener';
import { useIsConsoleActive } from '@/hooks/app/useIsConsoleActive';
import { useLiveUpdates } from '@/hooks/app/useLiveUpdates';
import { usePendingGiftLink } from '@/hooks/app/usePendingGiftLink';

/** Mounted beside the signed-in navigator once it is ready, whichever screen is open. */
export default function GlobalListeners() {
  useLiveUpdates();
  usePendingGiftLink();
  return useIsConsoleActive() ? <NewOrderListener /> : <RewardListener />;
}
