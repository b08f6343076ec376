import type { RootStackParamList } from '@/types/navigation';

/** A route of the root stack with its parameters, as both kinds of test open it. */
export type StackRoute = {
  [Name in keyof RootStackParamList]: undefined extends RootStackParamList[Name]
    ? { name: Name; params?: RootStackParamList[Name] }
    : { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];
