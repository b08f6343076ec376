import { RootStack } from '@/navigation/RootStack';

export const homeScreens = <RootStack.Group>{null}</RootStack.Group>;
