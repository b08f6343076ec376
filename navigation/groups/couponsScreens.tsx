import { RootStack } from '@/navigation/RootStack';

export const couponsScreens = <RootStack.Group>{null}</RootStack.Group>;
