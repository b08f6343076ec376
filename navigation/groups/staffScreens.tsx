import { RootStack } from '@/navigation/RootStack';
import OrderBoardHistoryScreen from '@/screens/staff/OrderBoardHistoryScreen';

export const staffScreens = (
  <RootStack.Screen name="OrderBoardHistory" component={OrderBoardHistoryScreen} />
);
