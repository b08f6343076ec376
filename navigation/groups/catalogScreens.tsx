import { RootStack } from '@/navigation/RootStack';
import DeliveryAddressScreen from '@/screens/catalog/DeliveryAddressScreen';
import ItemOptionsScreen from '@/screens/catalog/ItemOptionsScreen';
import MenuScreen from '@/screens/catalog/MenuScreen';
import OrderSetupScreen from '@/screens/catalog/OrderSetupScreen';
import StoreDetailScreen from '@/screens/catalog/StoreDetailScreen';
import StoreFinderScreen from '@/screens/catalog/StoreFinderScreen';

export const catalogScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Stores" component={StoreFinderScreen} />
    <RootStack.Screen name="StoreDetail" component={StoreDetailScreen} />
    <RootStack.Screen name="OrderSetup" component={OrderSetupScreen} />
    <RootStack.Screen name="DeliveryAddress" component={DeliveryAddressScreen} />
    <RootStack.Screen name="Menu" component={MenuScreen} />
    <RootStack.Screen name="ItemOptions" component={ItemOptionsScreen} />
  </RootStack.Group>
);
