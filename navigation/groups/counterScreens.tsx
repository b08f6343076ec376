import { RootStack } from '@/navigation/RootStack';

export const counterScreens = <RootStack.Group>{null}</RootStack.Group>;
