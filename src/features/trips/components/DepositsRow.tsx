import Big from 'big.js';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, MoneyText } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import type { TripDetail } from '../types';

interface DepositsRowProps {
  trip: TripDetail;
}

/** Renders nothing if no stay or vehicle holds a deposit. */
export function DepositsRow({ trip: { depositAUD } }: DepositsRowProps) {
  const { t } = useTranslation('tripCosts');
  if (Big(depositAUD).eq(0)) {
    return null;
  }
  return (
    <ListRow
      title={t('deposits.title')}
      subtitle={t('deposits.hint')}
      leading={<IconBadge icon={Hourglass} color="accommodation" />}
      trailing={
        <MoneyText
          amount={depositAUD}
          currency={HOME_CURRENCY}
          color="text-muted"
        />
      }
    />
  );
}
