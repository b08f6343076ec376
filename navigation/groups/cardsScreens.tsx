import { RootStack } from '@/navigation/RootStack';

export const cardsScreens = <RootStack.Group>{null}</RootStack.Group>;
