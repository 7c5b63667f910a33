import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useTrips } from '../hooks/useTrips';

/** Loads the next page of `useTrips`, for a sheet that lists them. */
export function OlderTripsButton() {
  const { t } = useTranslation('trips');
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = useTrips();
  if (!hasNextPage) {
    return null;
  }
  return (
    <Button
      label={t('showOlder')}
      variant="secondary"
      isLoading={isFetchingNextPage}
      requiresConnection
      onPress={fetchNextPage}
    />
  );
}
