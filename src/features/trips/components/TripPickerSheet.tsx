import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { listPageResults } from '../../../api';
import { IconBadge, OptionSheet } from '../../../components';
import { useTrips } from '../hooks/useTrips';
import type { Trip } from '../types';
import { buildTripOption } from './buildTripOption';
import { OlderTripsButton } from './OlderTripsButton';

const NO_TRIP_VALUE = 'none';

interface TripPickerSheetProps {
  isVisible: boolean;
  selectedTripId: string | undefined;
  /** Called only when the selection changes. */
  onSelect: (trip: Trip | null) => void;
  onClose: () => void;
}

export function TripPickerSheet({
  selectedTripId = NO_TRIP_VALUE,
  onSelect,
  ...sheetProps
}: TripPickerSheetProps) {
  const { t } = useTranslation('trips');
  const trips = listPageResults(useTrips().data);
  const noTripOption = {
    value: NO_TRIP_VALUE,
    label: t('membership.none'),
    leading: <IconBadge icon={X} color="text-muted" />,
  };

  function handleSelect(value: string): void {
    if (value !== selectedTripId) {
      onSelect(trips.find(({ id }) => id === value) ?? null);
    }
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('membership.title')}
      options={[...trips.map(buildTripOption), noTripOption]}
      selectedValue={selectedTripId}
      footer={<OlderTripsButton />}
      onSelect={handleSelect}
    />
  );
}
