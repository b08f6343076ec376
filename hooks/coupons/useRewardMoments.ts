import { useState } from 'react';

import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { listRewardMoments, type RewardMoment } from '@/lib/rewards/rewardMoments';

/**
 * Queues a moment for each gain of the signed-in member. The stored user is the first baseline,
 * so what was earned while the app was closed is shown at the next start.
 */
export function useRewardMoments() {
  const user = useCurrentUser();
  const [previousUser, setPreviousUser] = useState(user);
  const [moments, setMoments] = useState<RewardMoment[]>([]);

  if (user !== previousUser) {
    setPreviousUser(user);
    setMoments([...moments, ...listRewardMoments(previousUser, user)]);
  }

  return {
    moment: moments.at(0),
    dismissMoment: () => setMoments((queued) => queued.slice(1)),
    discardStampMoments: () =>
      setMoments((queued) => queued.filter(({ kind }) => kind !== 'stamp')),
  };
}
