import type { CardTransaction } from '@/lib/api/cards';
import { formatIsoDate, getSeoulWallClock } from '@/lib/format';

export const HISTORY_PERIODS = ['all', 'month', 'quarter', 'year'] as const;
export type HistoryPeriod = (typeof HISTORY_PERIODS)[number];

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

/** The first date of `period` in Seoul, or undefined for all time. */
export function getPeriodStart(period: HistoryPeriod, now: number): string | undefined {
  if (period === 'all') return undefined;
  const today = getSeoulWallClock(now);
  const year = today.getUTCFullYear();
  const month = today.getUTCMonth() - MONTH_COUNTS[period];
  const lastDayOfMonth = Date.UTC(year, month + 1, 0);
  return formatIsoDate(Math.min(Date.UTC(year, month, today.getUTCDate()), lastDayOfMonth));
}

export function getTransactionLabelKey({ type, cashOutId }: CardTransaction) {
  return type === 'refund' && cashOutId
    ? 'cards.history.cashOutReturned'
    : (`cards.history.types.${type}` as const);
}
