import type { User } from '@/lib/api/types';

export type Level = User['level'];

export const LEVELS: readonly Level[] = ['BASIC', 'GOLD', 'VIP'];
export const LEVEL_TAM_THRESHOLDS: Record<Level, number> = { BASIC: 0, GOLD: 40, VIP: 100 };

/** Follows `level`, not `tamTotal`, because a refund lowers tam but never the level. */
export function getNextLevel({ level, tamTotal }: Pick<User, 'level' | 'tamTotal'>) {
  const nextLevel = LEVELS[LEVELS.indexOf(level) + 1];
  return (
    nextLevel && { level: nextLevel, remainingTam: LEVEL_TAM_THRESHOLDS[nextLevel] - tamTotal }
  );
}
