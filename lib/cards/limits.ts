export const AMOUNT_STEP = 1_000;
export const MIN_TOPUP_AMOUNT = 1_000;
export const MIN_NEW_CARD_AMOUNT = 10_000;
export const MAX_TOPUP_AMOUNT = 100_000;
export const MAX_TOTAL_BALANCE = 500_000;

export const PRESET_AMOUNTS = [10_000, 30_000, 50_000, 100_000];

/** The largest amount that both limits and the step allow. */
export function getLargestAllowedAmount(remainingAllowance: number): number {
  return Math.min(MAX_TOPUP_AMOUNT, remainingAllowance - (remainingAllowance % AMOUNT_STEP));
}
