import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Ignores Back and the swipe gesture while `isPrevented`. The screen can still be replaced. */
export function usePreventBack(isPrevented: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(isPrevented, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) {
      navigation.dispatch(action);
    }
  });
}
