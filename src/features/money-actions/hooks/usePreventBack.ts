import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isPrevented`, Back and the swipe gesture only call `onBack`. A replacement still works. */
export function usePreventBack(
  isPrevented: boolean,
  onBack?: () => void
): void {
  const navigation = useNavigation();
  usePreventRemove(isPrevented, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack?.();
    } else {
      navigation.dispatch(action);
    }
  });
}
