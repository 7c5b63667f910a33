import { listPageResults } from '../../../api';
import { Screen } from '../../../components';
import { SuspensionNotice } from '../../account';
import { UnresolvedActionNotices } from '../../money-actions';
import { ConfirmMobilePrompt } from '../../settings';
import { useTransactions } from '../../transactions';
import { BalancePanel } from '../components/BalancePanel';
import { HomeHeader } from '../components/HomeHeader';
import { HomeSections } from '../components/HomeSections';
import { HomeSkeleton } from '../components/HomeSkeleton';
import { useBalances } from '../hooks/useBalances';

export function HomeScreen() {
  const balancesQuery = useBalances();
  const transactions = listPageResults(useTransactions().data);
  const { data: balances, error } = balancesQuery;

  return (
    <Screen header={<HomeHeader />} query={balancesQuery}>
      <SuspensionNotice />
      <UnresolvedActionNotices />
      <BalancePanel query={balancesQuery} />
      <ConfirmMobilePrompt />
      {balances && (
        <HomeSections
          wallets={balances.wallets}
          hasTransactions={transactions.length > 0}
        />
      )}
      {!balances && !error && <HomeSkeleton />}
    </Screen>
  );
}
