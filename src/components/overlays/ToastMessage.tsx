import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import type { Toast } from '../../hooks';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';

interface ToastMessageProps extends Pick<ViewProps, 'onLayout'> {
  toast: Toast;
}

export function ToastMessage({ toast, onLayout }: ToastMessageProps) {
  const { colors, tw } = useTheme();
  const Icon = toast.isError ? CircleAlert : CircleCheck;
  const iconColor = toast.isError ? 'danger-inverse' : 'success-inverse';
  return (
    <View
      role="status"
      onLayout={onLayout}
      style={tw`min-h-11 flex-row items-center justify-center gap-2 rounded-3xl bg-text px-3 py-1`}
    >
      <View>
        <Icon size={20} color={colors[iconColor]} />
      </View>
      <AppText variant="badge" color="background" style={tw`shrink`}>
        {toast.message}
      </AppText>
    </View>
  );
}
