import { checkLine, countUnits } from '@/lib/catalog/cartLines';

import { useCartStore } from './useCartStore';
import { useMenu } from './useMenu';
import { useStoreState } from './useStoreState';

/** The cart's lines, checked again whenever the menu, the store or its sold-out items change. */
export function useCheckedCart() {
  const cartLines = useCartStore((state) => state.lines);
  const storeId = useCartStore((state) => state.storeId);
  const menu = useMenu().data;
  const soldOutItemIds = useStoreState(storeId).data?.soldOutItemIds ?? [];
  // Empty until the menu has loaded.
  const lines = menu ? cartLines.map((line) => checkLine(line, menu, soldOutItemIds)) : [];
  return {
    lines,
    unavailableLines: lines.filter((line) => line.problem !== null),
    unitCount: countUnits(cartLines),
    subtotal: lines.reduce((sum, line) => sum + line.unitPrice * line.quantity, 0),
  };
}
