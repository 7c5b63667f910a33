import { HOME_CURRENCY } from '../../../utils/currencies';
import { ResetRestrictionNotice } from '../../account';
import { OpenApprovalNotices } from '../../cards';
import { OpenInvitations } from '../../groups';
import { ChallengedLoadNotices } from '../../load';
import { OpenShareRequests } from '../../splits';
import { RecentTransactions } from '../../transactions';
import type { DatedRow } from '../../transactions';
import {
  CurrentTripPanel,
  useCurrentTrip,
  usePhoneTimeZoneReport,
} from '../../trips';
import { NegativeBalanceNotice, findWallet, hasMoney } from '../../wallets';
import type { Wallet } from '../../wallets';
import { FrozenCardNotice } from './FrozenCardNotice';
import { GetStarted } from './GetStarted';
import { TopWallets } from './TopWallets';

interface HomeSectionsProps {
  wallets: Wallet[];
  hasTransactions: boolean;
  expenseRows: DatedRow[];
}

export function HomeSections({
  wallets,
  hasTransactions,
  expenseRows,
}: HomeSectionsProps) {
  const isFunded = wallets.some(hasMoney);
  // CurrentTripPanel renders above the wallets if there is a current trip, else last.
  const hasCurrentTrip = Boolean(useCurrentTrip().data);
  usePhoneTimeZoneReport();

  return (
    <>
      <OpenApprovalNotices />
      <ChallengedLoadNotices />
      <FrozenCardNotice />
      <ResetRestrictionNotice restrictedAction="spending" />
      <NegativeBalanceNotice wallet={findWallet(wallets, HOME_CURRENCY)} />
      <OpenShareRequests />
      <OpenInvitations />
      {hasCurrentTrip && <CurrentTripPanel />}
      {isFunded ? (
        <TopWallets wallets={wallets} />
      ) : (
        <GetStarted walletCount={wallets.length} />
      )}
      {(isFunded || hasTransactions || expenseRows.length > 0) && (
        <RecentTransactions extraRows={expenseRows} />
      )}
      {!hasCurrentTrip && <CurrentTripPanel />}
    </>
  );
}
