import { RootStack } from '@/navigation/RootStack';

export const giftsScreens = <RootStack.Group>{null}</RootStack.Group>;
