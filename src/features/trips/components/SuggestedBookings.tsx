import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../api';
import {
  IconButton,
  ListRow,
  RowGroup,
  Section,
  TextButton,
} from '../../../components';
import { useToast } from '../../../hooks';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatShortDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { getOwnAmountAUD } from '../costLabels';
import { useResolveBooking, useSuggestedBookings } from '../hooks/useTripCosts';
import type { Cost } from '../types';
import { CostBadge } from './CostBadge';

interface SuggestedBookingsProps {
  tripId: string;
}

interface BookingRowProps extends SuggestedBookingsProps {
  booking: Cost;
}

function BookingRow({ tripId, booking }: BookingRowProps) {
  const { t } = useTranslation('tripCosts');
  const { tw } = useTheme();
  const { showToast, showErrorToast } = useToast();
  const resolution = useResolveBooking(tripId, booking.id);
  const isDisabled = useIsOffline() || resolution.isPending;
  const { title } = booking;

  // Success unmounts this row, after which the callbacks of `mutate` would not run.
  function resolveBooking(decision: 'add' | 'dismiss'): void {
    resolution
      .mutateAsync(decision)
      .then(() => showToast(t(`bookings.done.${decision}`)), showErrorToast);
  }

  return (
    <ListRow
      title={title}
      maxTitleLines={2}
      subtitle={t('bookings.details', {
        date: formatShortDate(booking.date),
        amount: formatMoney(getOwnAmountAUD(booking), HOME_CURRENCY),
      })}
      leading={<CostBadge cost={booking} />}
      trailing={
        <View style={tw`-mr-3 flex-row items-center`}>
          <TextButton
            label={t('bookings.add')}
            spokenLabel={t('bookings.spokenAdd', { title })}
            isDisabled={isDisabled}
            onPress={() => resolveBooking('add')}
          />
          <IconButton
            variant="plain"
            icon={X}
            label={t('bookings.dismiss', { title })}
            isDisabled={isDisabled}
            onPress={() => resolveBooking('dismiss')}
          />
        </View>
      }
    />
  );
}

/** Offers the flights, stays and transport that may belong to a trip. Renders nothing with none. */
export function SuggestedBookings({ tripId }: SuggestedBookingsProps) {
  const { t } = useTranslation('tripCosts');
  const { data: bookings = [] } = useSuggestedBookings(tripId);
  if (bookings.length === 0) {
    return null;
  }
  return (
    <Section title={t('bookings.title')}>
      <RowGroup>
        {bookings.map((booking) => (
          <BookingRow key={booking.id} tripId={tripId} booking={booking} />
        ))}
      </RowGroup>
    </Section>
  );
}
