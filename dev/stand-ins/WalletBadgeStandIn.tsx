import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { View } from 'react-native';
import { AppText } from '../../src/components';
import { useServices } from '../../src/services';
import { useTheme } from '../../src/theme';

const LABELS = { apple: 'Add to Apple Wallet', google: 'Add to Google Wallet' };

export function WalletBadgeStandIn() {
  const { colors, tw } = useTheme();
  const { wallet } = useServices().walletProvisioner;
  return (
    <View
      style={tw`h-[54px] flex-row items-center justify-center gap-2.5 rounded-control border border-text-muted bg-black`}
    >
      <WalletCards size={22} color={colors.white} />
      <AppText variant="button" color="white" allowFontScaling={false}>
        {LABELS[wallet]}
      </AppText>
    </View>
  );
}
