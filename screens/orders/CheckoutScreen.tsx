import CheckoutForm from '@/components/orders/checkout/CheckoutForm';
import EmptyCart from '@/components/orders/checkout/EmptyCart';
import { useCartStore } from '@/hooks/catalog/useCartStore';

/** The cart and its payment are one screen, so that ordering again takes two taps. */
export default function CheckoutScreen() {
  const isEmpty = useCartStore((cart) => cart.lines.length === 0);
  return isEmpty ? <EmptyCart /> : <CheckoutForm />;
}
