import { REQUEST_LIMITS } from '@/lib/api/requestLimits';

import { isSelectionOffered, resolveOptions } from './options';
import type { MenuItem, OptionSelection } from './types';

export const MAX_LINE_QUANTITY = REQUEST_LIMITS.LineRequest.quantity.max;
export const MAX_CART_UNITS = 50;

/** The same fields as a line of an order request. */
export interface CartLine {
  menuItemId: string;
  options: OptionSelection;
  quantity: number;
}

type CartLineProblem = 'discontinued' | 'soldOut' | 'optionsChanged';

/** Lines of the same item and options have the same id, and are one line in the cart. */
export function getLineId({ menuItemId, options }: Omit<CartLine, 'quantity'>): string {
  return JSON.stringify([menuItemId, Object.entries(options).sort()]);
}

export function countUnits(lines: CartLine[]): number {
  return lines.reduce((sum, line) => sum + line.quantity, 0);
}

/** Combines equal lines, each at the position of its first occurrence. */
export function mergeLines(lines: CartLine[]): CartLine[] {
  const linesById = new Map<string, CartLine>();
  for (const { menuItemId, options, quantity } of lines) {
    const id = getLineId({ menuItemId, options });
    const earlierQuantity = linesById.get(id)?.quantity ?? 0;
    linesById.set(id, { menuItemId, options, quantity: earlierQuantity + quantity });
  }
  return [...linesById.values()];
}

export function isWithinLimits(lines: CartLine[]): boolean {
  return (
    countUnits(lines) <= MAX_CART_UNITS && lines.every((line) => line.quantity <= MAX_LINE_QUANTITY)
  );
}

function findProblem(
  line: CartLine,
  item: MenuItem | undefined,
  soldOutItemIds: string[],
): CartLineProblem | null {
  if (!item) return 'discontinued';
  if (soldOutItemIds.includes(item.id)) return 'soldOut';
  return isSelectionOffered(item, line.options) ? null : 'optionsChanged';
}

/** Checks a line against the current menu and store. `item` is undefined once it is discontinued. */
export function checkLine(line: CartLine, menu: MenuItem[], soldOutItemIds: string[]) {
  const item = menu.find(({ id }) => id === line.menuItemId);
  const resolved = item && resolveOptions(item, line.options);
  return {
    ...line,
    id: getLineId(line),
    item,
    unitPrice: resolved?.unitPrice ?? 0,
    description: resolved?.description ?? '',
    descriptionEn: resolved?.descriptionEn ?? '',
    thumbnailUrl: resolved?.thumbnailUrl ?? null,
    problem: findProblem(line, item, soldOutItemIds),
  };
}

export type CheckedLine = ReturnType<typeof checkLine>;
