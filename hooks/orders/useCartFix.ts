import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCartStore } from '@/hooks/catalog/useCartStore';
import { useCheckedCart } from '@/hooks/catalog/useCheckedCart';
import { ApiRequestError } from '@/lib/api/errors';

export interface Fix {
  label: string;
  onPress: () => void;
}

/** Returns the change to the cart that resolves a refused quote or order, if there is one. */
export function useCartFix(error: unknown): Fix | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { removeLines, updateCart } = useCartStore((cart) => cart);
  const { lines } = useCheckedCart();
  if (!(error instanceof ApiRequestError)) return undefined;

  switch (error.code) {
    case 'STORE_CLOSED':
    case 'STORE_CARD_EXCLUDED':
    case 'DRIVE_THRU_UNAVAILABLE':
    case 'OUT_OF_DELIVERY_RANGE':
      return {
        label: t('orders.fix.changeStore'),
        onPress: () => navigation.navigate('OrderSetup', { isChange: true }),
      };
    case 'COUPON_UNAVAILABLE':
    case 'COUPON_NOT_APPLICABLE':
      return { label: t('orders.fix.removeCoupon'), onPress: () => updateCart({ couponId: null }) };
    case 'ITEM_SOLD_OUT': {
      const soldOutIds = [error.details.menuItemIds].flat();
      const soldOutLines = lines.filter((line) => soldOutIds.includes(line.menuItemId));
      return {
        label: t('orders.fix.removeSoldOut'),
        onPress: () => removeLines(soldOutLines.map(({ id }) => id)),
      };
    }
    case 'OPTION_UNAVAILABLE': {
      const line = lines.find(({ problem }) => problem === 'optionsChanged');
      return (
        line && {
          label: t('orders.fix.changeOptions'),
          onPress: () =>
            navigation.navigate('ItemOptions', { menuItemId: line.menuItemId, lineId: line.id }),
        }
      );
    }
    default:
      return undefined;
  }
}
