import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { useMoneyMutation } from '@/hooks/app/useMoneyMutation';
import { useCartStore } from '@/hooks/catalog/useCartStore';
import { invalidateTopics } from '@/lib/api/queryClient';
import { playHaptic } from '@/lib/haptics';
import type { RootStackParamList } from '@/types/navigation';

/** Returns the function that ends checkout. Going back from the order then leads to Home. */
export function useFinishCheckout(): (orderId: string) => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const clearCart = useCartStore((cart) => cart.clearCart);
  return (orderId) => {
    navigation.popTo('MemberTabs', { screen: 'Home' });
    navigation.navigate('OrderStatus', { orderId });
    clearCart();
  };
}

export function usePlaceOrder() {
  const api = useApi();
  const queryClient = useQueryClient();
  const finishCheckout = useFinishCheckout();
  return useMoneyMutation({
    mutationFn: api.orders.placeOrder,
    onSuccess(order) {
      playHaptic('success');
      finishCheckout(order.id);
    },
    // A refusal means that the screen showed an old price, balance, coupon or store state.
    onError: () => void invalidateTopics(queryClient, ['card', 'coupon', 'menu']),
    meta: { topics: ['order', 'card', 'coupon'] },
  });
}
