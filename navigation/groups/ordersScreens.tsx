import { RootStack } from '@/navigation/RootStack';

export const ordersScreens = <RootStack.Group>{null}</RootStack.Group>;
