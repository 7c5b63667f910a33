import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow } from '../../../components';
import { formatMoney } from '../../../utils/money';
import type { TripDetail } from '../types';

interface CashRowsProps {
  trip: TripDetail;
}

/** One row for each currency of `trip.cashBalances`. */
export function CashRows({ trip }: CashRowsProps) {
  const { t } = useTranslation('tripCosts');
  const navigation = useNavigation();
  return trip.cashBalances.map(({ currency, amount }) => (
    <ListRow
      key={currency}
      title={t('cash.title')}
      subtitle={
        Big(amount).gt(0)
          ? t('cash.balance', { amount: formatMoney(amount, currency) })
          : t('cash.noBalance', { currency })
      }
      leading={<IconBadge icon={Banknote} color="success" />}
      onPress={() =>
        navigation.navigate('CountCash', { tripId: trip.id, currency })
      }
    />
  ));
}
