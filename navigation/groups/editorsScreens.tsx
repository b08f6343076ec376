import { RootStack } from '@/navigation/RootStack';

export const editorsScreens = <RootStack.Group>{null}</RootStack.Group>;
