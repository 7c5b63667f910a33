import { View } from 'react-native';
import { tw } from '../../theme';
import { Wordmark } from '../graphics/Wordmark';

/** A header with no back button. It can render outside a navigator. */
export function BrandHeader() {
  return (
    <View style={tw`h-17 items-center justify-center`}>
      <Wordmark />
    </View>
  );
}
