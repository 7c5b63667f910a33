import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryContent, Screen } from '../../../components';
import { useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { CashCountForm } from '../components/CashCountForm';
import { useTrip } from '../hooks/useTrip';

export function CountCashScreen({
  navigation,
  route,
}: StackScreenProps<'CountCash'>) {
  const { t } = useTranslation('tripCosts');
  const { showToast } = useToast();
  const { tripId, currency } = route.params;
  const tripQuery = useTrip(tripId);
  const balance = tripQuery.data?.cashBalances.find(
    (cashBalance) => cashBalance.currency === currency
  );

  function handleSaved(): void {
    showToast(t('cash.done'));
    navigation.goBack();
  }

  if (balance !== undefined) {
    return (
      <CashCountForm tripId={tripId} balance={balance} onSaved={handleSaved} />
    );
  }
  return (
    <Screen title={t('cash.title')} headerVariant="close">
      <QueryContent query={tripQuery}>
        {() => (
          <EmptyState
            icon={Banknote}
            title={t('cash.empty.title')}
            message={t('cash.empty.message')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
