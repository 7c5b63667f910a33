import { useNavigation } from '@react-navigation/native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import type { TripDetail } from '../types';
import { WrapUpRow } from './WrapUpRow';

interface TripLinksProps {
  trip: TripDetail;
}

export function TripLinks({ trip }: TripLinksProps) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title={t('cashback', {
          amount: formatMoney(trip.cashbackAUD, HOME_CURRENCY),
        })}
        subtitle={t('links.cashbackHint')}
        leading={<IconBadge icon={BadgePercent} color="success" />}
        onPress={() => navigation.navigate('Cashback')}
      />
      <WrapUpRow tripId={trip.id} />
      <ListRow
        title={t('links.statement')}
        subtitle={t('links.statementHint')}
        leading={<IconBadge icon={FileText} />}
        onPress={() => navigation.navigate('Statements', { trip })}
      />
    </RowGroup>
  );
}
