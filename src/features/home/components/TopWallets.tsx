import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ChipRow, Section } from '../../../components';
import { partitionWallets } from '../../wallets';
import type { Wallet } from '../../wallets';
import { WalletTile } from './WalletTile';

const TOP_WALLET_COUNT = 3;
// The row's two margins and two gaps.
const ROW_SPACING = 2 * 20 + 2 * 8;

interface TopWalletsProps {
  wallets: Wallet[];
}

/** Tiles of equal width. A long balance or large text widens its tile, and the row then scrolls. */
export function TopWallets({ wallets }: TopWalletsProps) {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const { fundedWallets, emptyWallets } = partitionWallets(wallets);
  const topWallets = [...fundedWallets, ...emptyWallets].slice(
    0,
    TOP_WALLET_COUNT
  );
  const tileWidth =
    (useWindowDimensions().width - ROW_SPACING) / TOP_WALLET_COUNT;

  return (
    <Section
      title={t('wallets')}
      action={{
        label: t('common:actions.seeAll'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Wallets' }),
      }}
    >
      <ChipRow>
        {topWallets.map((wallet) => (
          <WalletTile key={wallet.id} wallet={wallet} minWidth={tileWidth} />
        ))}
      </ChipRow>
    </Section>
  );
}
