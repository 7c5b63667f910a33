import { useWindowDimensions } from 'react-native';
import { ChipRow } from '../../../components';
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
  const { fundedWallets, emptyWallets } = partitionWallets(wallets);
  const topWallets = [...fundedWallets, ...emptyWallets].slice(
    0,
    TOP_WALLET_COUNT
  );
  const tileWidth =
    (useWindowDimensions().width - ROW_SPACING) / TOP_WALLET_COUNT;

  return (
    <ChipRow>
      {topWallets.map((wallet) => (
        <WalletTile key={wallet.id} wallet={wallet} minWidth={tileWidth} />
      ))}
    </ChipRow>
  );
}
