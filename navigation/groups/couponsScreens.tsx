import { RootStack } from '@/navigation/RootStack';
import CouponListScreen from '@/screens/coupons/CouponListScreen';

export const couponsScreens = <RootStack.Screen name="Coupons" component={CouponListScreen} />;
