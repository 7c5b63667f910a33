import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeError } from '../../api';
import { useAnnouncement } from '../../hooks';
import { colors, tw } from '../../theme';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { AppText } from '../AppText';

const DISPLAY_DURATION_MS = 4_000;
// Clears the tab bar and a footer button.
const BOTTOM_OFFSET = 84;

interface Toast {
  message: string;
  isError: boolean;
}

interface ToastActions {
  showToast: (message: string) => void;
  showErrorToast: (error: unknown) => void;
}

const [ToastContext, useToast] =
  createRequiredContext<ToastActions>('ToastContext');

export { useToast };

export function ToastProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    const timer = setTimeout(() => setToast(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo<ToastActions>(
    () => ({
      showToast: (message) => setToast({ message, isError: false }),
      showErrorToast(error) {
        const message = describeError(error);
        if (message !== undefined) {
          setToast({ message, isError: true });
        }
      },
    }),
    []
  );

  const Icon = toast?.isError ? CircleAlert : CircleCheck;
  return (
    <ToastContext value={actions}>
      {children}
      {toast && (
        <View
          style={[
            tw`pointer-events-none absolute inset-x-5 items-center`,
            { bottom: insets.bottom + BOTTOM_OFFSET },
          ]}
        >
          <View
            role="status"
            style={tw`max-w-full flex-row items-center gap-2 rounded-3xl bg-white px-4 py-2.5 shadow-lg`}
          >
            <View>
              <Icon
                size={20}
                color={
                  toast.isError
                    ? colors['danger-on-white']
                    : colors['success-on-white']
                }
              />
            </View>
            <AppText color="background" style={tw`shrink`}>
              {toast.message}
            </AppText>
          </View>
        </View>
      )}
    </ToastContext>
  );
}
