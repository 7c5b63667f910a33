import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { AppText } from '../AppText';
import { KeyboardAvoider } from '../layout/KeyboardAvoider';

// Keeps the toast above a footer of two single-line buttons, at up to 200% text size.
const DEFAULT_BOTTOM_MARGIN = 152;

export interface Toast {
  message: string;
  isError: boolean;
}

interface ToastDisplay {
  toast: Toast | null;
  topHostId: string | undefined;
  /** Returns a function that unregisters the host. */
  registerHost: (hostId: string) => () => void;
}

const [ToastDisplayContext, useToastDisplay] =
  createRequiredContext<ToastDisplay>('ToastDisplayContext');

export { ToastDisplayContext };

interface ToastHostProps {
  bottomMargin?: number;
}

/** Each native modal needs a host of its own. The one that mounted last draws the toast. */
export function ToastHost({
  bottomMargin = DEFAULT_BOTTOM_MARGIN,
}: ToastHostProps) {
  const { colors, tw } = useTheme();
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const { toast, topHostId, registerHost } = useToastDisplay();
  useEffect(() => registerHost(hostId), [hostId, registerHost]);

  if (toast === null || hostId !== topHostId) {
    return null;
  }
  const Icon = toast.isError ? CircleAlert : CircleCheck;
  const iconColor = toast.isError ? 'danger-inverse' : 'success-inverse';
  return (
    <KeyboardAvoider
      style={[
        tw`pointer-events-none absolute inset-x-5 top-0 items-center justify-end`,
        { bottom: insets.bottom },
      ]}
    >
      <View
        role="status"
        style={[
          tw`max-w-full flex-row items-center gap-2 rounded-3xl bg-text px-4 py-2.5 shadow-lg`,
          { marginBottom: bottomMargin },
        ]}
      >
        <View>
          <Icon size={20} color={colors[iconColor]} />
        </View>
        <AppText color="background" style={tw`shrink`}>
          {toast.message}
        </AppText>
      </View>
    </KeyboardAvoider>
  );
}
