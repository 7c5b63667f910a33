import { HOME_CURRENCY } from '../../../utils/currencies';
import { OpenShareRequests } from '../../splits';
import { RecentTransactions } from '../../transactions';
import { CurrentTripPanel } from '../../trips';
import { NegativeBalanceNotice } from '../../wallet-detail';
import { findWallet, hasMoney } from '../../wallets';
import type { Wallet } from '../../wallets';
import { GetStarted } from './GetStarted';
import { TopWallets } from './TopWallets';

interface HomeSectionsProps {
  wallets: Wallet[];
  hasTransactions: boolean;
}

export function HomeSections({ wallets, hasTransactions }: HomeSectionsProps) {
  const isFunded = wallets.some(hasMoney);
  return (
    <>
      <NegativeBalanceNotice wallet={findWallet(wallets, HOME_CURRENCY)} />
      <OpenShareRequests />
      {isFunded ? (
        <TopWallets wallets={wallets} />
      ) : (
        <GetStarted walletCount={wallets.length} />
      )}
      <CurrentTripPanel />
      {(isFunded || hasTransactions) && <RecentTransactions />}
    </>
  );
}
