import { RootStack } from '@/navigation/RootStack';

export const staffScreens = <RootStack.Group>{null}</RootStack.Group>;
