import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, SurfaceCard, TextButton } from '@/components/shared';
import { useCheckedCart } from '@/hooks/catalog/useCheckedCart';
import type { Checkout } from '@/hooks/orders/useCheckout';

import CartLineRow from './CartLineRow';
import CartStoreHeader from './CartStoreHeader';

export default function CartCard({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lines, unitCount } = useCheckedCart();
  return (
    <SurfaceCard className="gap-3">
      <CartStoreHeader checkout={checkout} />
      <Divider />
      {lines.map((line) => (
        <CartLineRow key={line.id} line={line} cartUnitCount={unitCount} />
      ))}
      {checkout.cart.storeId && (
        <View className="-mb-4">
          <Divider />
          <TextButton
            label={t('orders.cart.addMore')}
            icon="plus"
            onPress={() => navigation.navigate('Menu', undefined, { pop: true })}
          />
        </View>
      )}
    </SurfaceCard>
  );
}
