import {
  QueryContent,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { getCurrencyName } from '../../../utils/currencies';
import { findWallet, useWallets } from '../../wallets';
import { WalletOverview } from '../components/WalletOverview';

export function WalletDetailScreen({
  route,
}: StackScreenProps<'WalletDetail'>) {
  const { tw } = useTheme();
  const { currency } = route.params;
  const walletsQuery = useWallets();
  const wallet = findWallet(walletsQuery.data, currency);

  if (wallet) {
    return <WalletOverview wallet={wallet} />;
  }
  return (
    <Screen title={getCurrencyName(currency)} query={walletsQuery}>
      <QueryContent
        query={walletsQuery}
        skeleton={
          <>
            <Skeleton style={tw`h-72`} />
            <SkeletonRows />
          </>
        }
      >
        {() => null}
      </QueryContent>
    </Screen>
  );
}
