import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ChipRow, Section } from '../../../components';
import type { Wallet } from '../../wallets';
import { TOP_WALLET_COUNT, selectTopWallets } from '../selectTopWallets';
import { WalletTile } from './WalletTile';

// The row's two margins and two gaps.
const ROW_SPACING = 2 * 20 + 2 * 8;

interface TopWalletsProps {
  wallets: Wallet[];
}

/** Tiles of equal width. A long balance or large text widens its tile, and the row then scrolls. */
export function TopWallets({ wallets }: TopWalletsProps) {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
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
        {selectTopWallets(wallets).map((wallet) => (
          <WalletTile key={wallet.id} wallet={wallet} minWidth={tileWidth} />
        ))}
      </ChipRow>
    </Section>
  );
}
