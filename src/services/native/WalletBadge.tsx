import { AddToWalletButton } from '@expensify/react-native-wallet';
import { View } from 'react-native';
import { useTheme } from '../../theme';

const BORDER_RADIUS = 12;

export function WalletBadge() {
  const { tw } = useTheme();

  return (
    // The negative margin cancels one that the library does not let a style override.
    <View style={tw`-m-2.5`}>
      <AddToWalletButton
        buttonStyle="blackOutline"
        borderRadius={BORDER_RADIUS}
        style={tw`h-[54px] w-auto`}
      />
    </View>
  );
}
