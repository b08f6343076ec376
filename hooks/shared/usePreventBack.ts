import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While `isPrevented`, blocks the header's and Android's back buttons and the iOS back gesture.
 * Navigation by the app itself with `replace`, `popTo` or `reset` passes.
 */
export function usePreventBack(
  isPrevented: boolean,
  onBlocked?: (action: NavigationAction) => void,
): void {
  const navigation = useNavigation();
  usePreventRemove(isPrevented, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBlocked?.(action);
    else navigation.dispatch(action);
  });
}
