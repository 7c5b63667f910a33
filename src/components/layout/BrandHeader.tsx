import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Wordmark } from '../graphics/Wordmark';

/** A header with no back button. It can render outside a navigator. */
export function BrandHeader() {
  const { tw } = useTheme();

  return (
    <View style={tw`h-17 items-center justify-center`}>
      <Wordmark />
    </View>
  );
}
