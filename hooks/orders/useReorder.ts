import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCartStore } from '@/hooks/catalog/useCartStore';
import type { OrderSummary } from '@/lib/api/orders';
import { mergeLines } from '@/lib/catalog/cartLines';
import { showToast } from '@/stores/toastStore';

/** Returns the function that fills the cart with a past order and opens checkout. */
export function useReorder(): (order: OrderSummary) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateCart = useCartStore((cart) => cart.updateCart);
  const hasLines = useCartStore((cart) => cart.lines.length > 0);

  return ({ mode, storeId, items, plate, deliveryAddress, lat, lng }) => {
    updateCart({ mode, storeId, lines: mergeLines(items) });
    if (plate) updateCart({ plate });
    if (deliveryAddress && lat !== null && lng !== null) {
      updateCart({ address: { address: deliveryAddress, lat, lng } });
    }
    if (hasLines) showToast(t('orders.history.cartReplaced'), 'info');
    navigation.navigate('Checkout');
  };
}
