import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { ListRow, MoneyRow, RowGroup, Touchable } from '../../../components';
import { useTheme } from '../../../theme';
import { formatTripSchedule } from '../tripLabels';
import type { Trip } from '../types';
import { BudgetProgress } from './BudgetProgress';
import { TripFlags } from './TripFlags';

interface TripTileProps {
  trip: Trip;
}

/** A panel that opens the trip. */
export function TripTile({ trip }: TripTileProps) {
  const { t } = useTranslation('trips');
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
    >
      <RowGroup>
        <ListRow
          title={trip.name}
          subtitle={formatTripSchedule(trip)}
          leading={<TripFlags destinations={trip.destinations} />}
          trailing={<ChevronRight size={18} color={colors['text-muted']} />}
        />
        {trip.budgetAUD === null && (
          <MoneyRow label={t('headlines.spent')} amount={trip.spentAUD} />
        )}
        <BudgetProgress trip={trip} />
      </RowGroup>
    </Touchable>
  );
}
