import { Screen } from '../../../components';
import { ConfirmMobilePrompt, SuspensionNotice } from '../../account';
import { ExpenseQueueNotices } from '../../groups';
import { UnresolvedActionNotices } from '../../money-actions';
import { useRecentTransactions } from '../../transactions';
import { BalancePanel } from '../components/BalancePanel';
import { HomeHeader } from '../components/HomeHeader';
import { HomeSections } from '../components/HomeSections';
import { HomeSkeleton } from '../components/HomeSkeleton';
import { useBalances } from '../hooks/useBalances';
import { useCashExpenseRows } from '../hooks/useCashExpenseRows';
import { useHolds } from '../hooks/useHolds';

export function HomeScreen() {
  const balancesQuery = useBalances();
  const transactions = useRecentTransactions().data?.results ?? [];
  const expenseRows = useCashExpenseRows();
  // Fetched with the balances, so that a wallet's page agrees with them offline.
  useHolds();
  const { data: balances, error } = balancesQuery;

  return (
    <Screen header={<HomeHeader />} query={balancesQuery}>
      <SuspensionNotice />
      <UnresolvedActionNotices />
      <BalancePanel query={balancesQuery} />
      <ExpenseQueueNotices />
      <ConfirmMobilePrompt />
      {balances && (
        <HomeSections
          wallets={balances.wallets}
          hasTransactions={transactions.length > 0}
          expenseRows={expenseRows}
        />
      )}
      {!balances && !error && <HomeSkeleton />}
    </Screen>
  );
}
