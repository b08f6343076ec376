import { StackActions, useNavigation } from '@react-navigation/native';

/** Leaves a saved form for the member's page, without the question that going back would ask. */
export function useReturnToMember(userId: string): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo('AdminMemberDetail', { userId }));
}
