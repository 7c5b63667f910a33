import { View } from 'react-native';
import { tw } from '../../theme';
import { Wordmark } from '../graphics/Wordmark';

/** The header of a screen that has no way back. It needs no navigator. */
export function BrandHeader() {
  return (
    <View style={tw`h-17 items-center justify-center`}>
      <Wordmark />
    </View>
  );
}
