import { RootStack } from '@/navigation/RootStack';

export const adminScreens = <RootStack.Group>{null}</RootStack.Group>;
