import { STAMPS_PER_COUPON } from '@/constants/rewards';
import { LEVELS, type Level } from '@/lib/account/levels';
import type { User } from '@/lib/api/types';

type RewardState = Pick<User, 'tamTotal' | 'stampCount' | 'level'>;

export type RewardMoment =
  | { kind: 'stamp'; earnedCount: number }
  | { kind: 'freeDrink'; earnedCount: number; freeDrinkCount: number }
  | { kind: 'level'; level: Level };

/**
 * What to celebrate between two states of a member, in order. Each earned unit adds one tam and
 * one stamp. A free drink's moment shows the stamps too, so it replaces theirs.
 */
export function listRewardMoments(previous: RewardState, current: RewardState): RewardMoment[] {
  const earnedCount = current.tamTotal - previous.tamTotal;
  if (earnedCount <= 0) return [];

  const redeemedStampCount = previous.stampCount + earnedCount - current.stampCount;
  const freeDrinkCount = Math.floor(redeemedStampCount / STAMPS_PER_COUPON);
  const stampMoment: RewardMoment =
    freeDrinkCount > 0
      ? { kind: 'freeDrink', earnedCount, freeDrinkCount }
      : { kind: 'stamp', earnedCount };
  const isNewLevel = LEVELS.indexOf(current.level) > LEVELS.indexOf(previous.level);
  return isNewLevel ? [stampMoment, { kind: 'level', level: current.level }] : [stampMoment];
}
