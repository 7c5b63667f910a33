import { View } from 'react-native';
import { useTheme } from '../../theme';
import { useToastDisplay } from './toastDisplay';
import { ToastMessage } from './ToastMessage';

/** Shows a toast for which the header has no space, in a row that takes its own height. */
export function ToastRow() {
  const { tw } = useTheme();
  const { toast, isInHeader } = useToastDisplay();
  if (toast === null || isInHeader) {
    return null;
  }
  return (
    <View style={tw`px-5 py-2`}>
      <ToastMessage toast={toast} />
    </View>
  );
}
