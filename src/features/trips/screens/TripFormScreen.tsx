import { useTranslation } from 'react-i18next';
import { QueryContent, Screen } from '../../../components';
import { useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { TripForm } from '../components/TripForm';
import { useTripFormOptions } from '../hooks/useTrips';
import type { Trip } from '../types';

export function TripFormScreen({
  navigation,
  route,
}: StackScreenProps<'TripForm'>) {
  const { t } = useTranslation('trips');
  const { showToast } = useToast();
  const optionsQuery = useTripFormOptions();
  const trip = route.params?.trip;
  const title = t(trip ? 'edit' : 'form.createTitle');

  function handleSaved({ id: tripId }: Trip): void {
    showToast(t('form.done'));
    if (trip) {
      navigation.goBack();
    } else {
      navigation.replace('TripDetail', { tripId });
    }
  }

  function handleDeleted(): void {
    showToast(t('delete.done'));
    // Closes this form and the deleted trip's screen below it.
    navigation.pop(2);
  }

  if (optionsQuery.data === undefined) {
    return (
      <Screen title={title} headerVariant="close">
        <QueryContent query={optionsQuery}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return (
    <TripForm
      title={title}
      trip={trip}
      options={optionsQuery.data}
      onSaved={handleSaved}
      onDeleted={handleDeleted}
    />
  );
}
