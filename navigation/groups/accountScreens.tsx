import { RootStack } from '@/navigation/RootStack';

export const accountScreens = <RootStack.Group>{null}</RootStack.Group>;
