import { RootStack } from '@/navigation/RootStack';
import CheckoutScreen from '@/screens/orders/CheckoutScreen';
import OrderHistoryScreen from '@/screens/orders/OrderHistoryScreen';
import OrderStatusScreen from '@/screens/orders/OrderStatusScreen';

export const ordersScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Checkout" component={CheckoutScreen} />
    <RootStack.Screen name="OrderStatus" component={OrderStatusScreen} />
    <RootStack.Screen name="OrderHistory" component={OrderHistoryScreen} />
  </RootStack.Group>
);
