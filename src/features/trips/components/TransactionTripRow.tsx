import Luggage from 'lucide-react-native/icons/luggage';
import { useTranslation } from 'react-i18next';
import { listPageResults, useIsOffline } from '../../../api';
import { IconBadge, ListRow, RowGroup, useToast } from '../../../components';
import { useDisclosure } from '../../../hooks';
import { useAssignTrip, useTransactionTrip } from '../hooks/useTransactionTrip';
import { useTrips } from '../hooks/useTrips';
import type { Trip } from '../types';
import { TripFlags } from './TripFlags';
import { TripPickerSheet } from './TripPickerSheet';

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
  const includedHint = t(
    isSplit ? 'membership.splitHint' : 'membership.includedHint'
  );

  function handleSelect(selectedTrip: Trip | null): void {
    assignment.mutate(selectedTrip?.id ?? null, {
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
      <TripPickerSheet
        isVisible={sheet.isOpen}
        selectedTripId={trip?.id}
        onSelect={handleSelect}
        onClose={sheet.close}
      />
    </RowGroup>
  );
}
