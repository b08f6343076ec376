import { RootStack } from '@/navigation/RootStack';
import GiftClaimScreen from '@/screens/gifts/GiftClaimScreen';
import GiftComposeScreen from '@/screens/gifts/GiftComposeScreen';
import GiftListScreen from '@/screens/gifts/GiftListScreen';

export const giftsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="GiftCompose" component={GiftComposeScreen} />
    <RootStack.Screen name="GiftList" component={GiftListScreen} />
    <RootStack.Screen name="GiftClaim" component={GiftClaimScreen} />
  </RootStack.Group>
);
