import { Screen } from '../../../components';
import { UnresolvedActionNotices } from '../../money-actions';
import { useTotalBalance } from '../../wallets';
import { BalancePanel } from '../components/BalancePanel';
import { HomeHeader } from '../components/HomeHeader';

export function HomeScreen() {
  const totalQuery = useTotalBalance();
  return (
    <Screen header={<HomeHeader />} query={totalQuery}>
      <UnresolvedActionNotices />
      <BalancePanel />
    </Screen>
  );
}
