import { useTranslation } from 'react-i18next';
import { listPageResults, useIsOffline } from '../../../api';
import { PickerRow, useToast } from '../../../components';
import { useDisclosure } from '../../../hooks';
import { useAssignTrip, useTransactionTrip } from '../hooks/useTransactionTrip';
import { useTrips } from '../hooks/useTrips';
import type { Trip } from '../types';
import { TripPickerSheet } from './TripPickerSheet';

interface TransactionTripRowProps {
  transactionId: string;
}

/** Shows and changes the trip of a purchase. Renders nothing if the user has no trips. */
export function TransactionTripRow({ transactionId }: TransactionTripRowProps) {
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
    <>
      <PickerRow
        label={t('membership.label')}
        value={trip?.name ?? t('membership.noTrip')}
        isReadOnly={isOffline || assignment.isPending}
        onPress={sheet.open}
      />
      <TripPickerSheet
        isVisible={sheet.isOpen}
        selectedTripId={trip?.id}
        onSelect={handleSelect}
        onClose={sheet.close}
      />
    </>
  );
}
