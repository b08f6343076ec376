import { RootStack } from '@/navigation/RootStack';
import StoreReceiptsScreen from '@/screens/counter/StoreReceiptsScreen';

export const counterScreens = (
  <RootStack.Group>
    <RootStack.Screen name="StoreReceipts" component={StoreReceiptsScreen} />
  </RootStack.Group>
);
