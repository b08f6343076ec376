import { RootStack } from '@/navigation/RootStack';

export const catalogScreens = <RootStack.Group>{null}</RootStack.Group>;
