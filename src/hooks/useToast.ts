import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useMemo } from 'react';
import { describeError } from '../api';
import { i18n } from '../i18n';

export interface Toast {
  message: string;
  isError: boolean;
}

interface ToastActions {
  /** Does nothing once the user has left the caller's screen, so call it before navigating. */
  showToast: (message: string) => void;
  /**
   * Takes an error or its message, and shows on any screen. Pass it to `useMutation` or to `catch`:
   * the callbacks of `mutate` do not run once the screen has closed.
   */
  showErrorToast: (error: unknown) => void;
}

/** The default is for the lock screen, which is outside ToastProvider. */
export const SetToastContext = createContext<(toast: Toast) => void>(() => {});

export function useToast(): ToastActions {
  const setToast = useContext(SetToastContext);
  const navigation = useContext(NavigationContext);

  return useMemo(() => {
    const isFocused = () => navigation?.isFocused() ?? true;
    return {
      showToast(message) {
        if (isFocused()) {
          setToast({ message, isError: false });
        }
      },
      showErrorToast(error) {
        const description =
          typeof error === 'string' ? error : describeError(error);
        if (description !== undefined) {
          const message = isFocused()
            ? description
            : i18n.t('errors.fromEarlierScreen', { description });
          setToast({ message, isError: true });
        }
      },
    };
  }, [navigation, setToast]);
}
