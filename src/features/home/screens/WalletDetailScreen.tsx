import {
  QueryContent,
  Screen,
  Skeleton,
  SkeletonRows,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { tw } from '../../../theme';
import { getCurrencyName } from '../../../utils/currencies';
import { findWallet, useWallets } from '../../wallets';
import { WalletOverview } from '../components/WalletOverview';

export function WalletDetailScreen({
  route,
}: StackScreenProps<'WalletDetail'>) {
  const { currency } = route.params;
  const walletsQuery = useWallets();
  const wallet = findWallet(walletsQuery.data, currency);

  return (
    <Screen
      title={getCurrencyName(currency)}
      query={walletsQuery}
      isScrollable={false}
    >
      <QueryContent
        query={walletsQuery}
        skeleton={
          <>
            <Skeleton style={tw`h-72`} />
            <SkeletonRows />
          </>
        }
      >
        {() => wallet && <WalletOverview wallet={wallet} />}
      </QueryContent>
    </Screen>
  );
}
