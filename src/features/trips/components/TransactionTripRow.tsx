import Luggage from 'lucide-react-native/icons/luggage';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { listPageResults, useIsOffline } from '../../../api';
import {
  IconBadge,
  ListRow,
  OptionSheet,
  RowGroup,
  useToast,
} from '../../../components';
import { useDisclosure } from '../../../hooks';
import { useAssignTrip, useTransactionTrip } from '../hooks/useTransactionTrip';
import { useTrips } from '../hooks/useTrips';
import { buildTripOption } from './buildTripOption';
import { OlderTripsButton } from './OlderTripsButton';
import { TripFlags } from './TripFlags';

const NO_TRIP_VALUE = 'none';

interface TransactionTripRowProps {
  transactionId: string;
  isSplit: boolean;
}

/** Shows and changes the trip of a purchase. Renders nothing if the user has no trips. */
export function TransactionTripRow({
  transactionId,
  isSplit,
}: TransactionTripRowProps) {
  const { t } = useTranslation('trips');
  const isOffline = useIsOffline();
  const sheet = useDisclosure();
  const { showToast, showErrorToast } = useToast();
  const membership = useTransactionTrip(transactionId).data;
  const trips = listPageResults(useTrips().data);
  const assignment = useAssignTrip(transactionId);

  if (!membership?.isAssignable || trips.length === 0) {
    return null;
  }
  const { trip } = membership;
  const selectedValue = trip?.id ?? NO_TRIP_VALUE;
  const includedHint = t(
    isSplit ? 'membership.splitHint' : 'membership.includedHint'
  );
  const noTripOption = {
    value: NO_TRIP_VALUE,
    label: t('membership.none'),
    leading: <IconBadge icon={X} color="text-muted" />,
  };

  function handleSelect(value: string): void {
    if (value === selectedValue) {
      return;
    }
    assignment.mutate(value === NO_TRIP_VALUE ? null : value, {
      onSuccess: ({ trip: newTrip }) =>
        showToast(
          newTrip
            ? t('membership.added', { name: newTrip.name })
            : t('membership.removed')
        ),
      onError: showErrorToast,
    });
  }

  return (
    <RowGroup>
      <ListRow
        title={trip?.name ?? t('membership.add')}
        subtitle={trip ? includedHint : t('membership.addHint')}
        leading={
          trip ? (
            <TripFlags
              destinations={trip.countries.map((country) => ({ country }))}
            />
          ) : (
            <IconBadge icon={Luggage} />
          )
        }
        isDisabled={isOffline || assignment.isPending}
        onPress={sheet.open}
      />
      <OptionSheet
        isVisible={sheet.isOpen}
        title={t('membership.title')}
        options={[...trips.map(buildTripOption), noTripOption]}
        selectedValue={selectedValue}
        footer={<OlderTripsButton />}
        onSelect={handleSelect}
        onClose={sheet.close}
      />
    </RowGroup>
  );
}
