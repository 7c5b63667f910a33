import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import type { Schemas } from '../../../api';
import { PickerRow } from '../../../components';
import { useDisclosure, useToast } from '../../../hooks';
import { useAssignTrip } from '../hooks/useTripMembership';
import type { TripRecord } from '../hooks/useTripMembership';
import type { Trip } from '../types';
import { TripPickerSheet } from './TripPickerSheet';

interface TripPickerRowProps {
  record: TripRecord;
  trip: Schemas['TransactionTrip']['trip'];
}

export function TripPickerRow({ record, trip }: TripPickerRowProps) {
  const { t } = useTranslation('trips');
  const isOffline = useIsOffline();
  const assignment = useAssignTrip(record);
  const sheet = useDisclosure();
  const { showToast, showErrorToast } = useToast();

  function handleSelect(selectedTrip: Trip | null): void {
    assignment
      .mutateAsync(selectedTrip?.id ?? null, {
        onSuccess: ({ trip: newTrip }) =>
          showToast(
            newTrip
              ? t('membership.added', { name: newTrip.name })
              : t('membership.removed')
          ),
      })
      .catch(showErrorToast);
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
