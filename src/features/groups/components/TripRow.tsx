import Luggage from 'lucide-react-native/icons/luggage';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { IconBadge, ListRow } from '../../../components';
import { useDisclosure } from '../../../hooks';
import { TripPickerSheet } from '../../trips';

export type TripReference = Pick<Schemas['Trip'], 'id' | 'name'>;

interface TripRowProps {
  /** Undefined while it loads. */
  trip: TripReference | null | undefined;
  isDisabled: boolean;
  onSelect: (trip: TripReference | null) => void;
}

/** Shows and changes the trip that a group belongs to. */
export function TripRow({ trip, isDisabled, onSelect }: TripRowProps) {
  const { t } = useTranslation('groups');
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        title={t('trip.title')}
        subtitle={trip === null ? t('trip.none') : trip?.name}
        leading={<IconBadge icon={Luggage} />}
        isDisabled={isDisabled}
        onPress={sheet.open}
      />
      <TripPickerSheet
        isVisible={sheet.isOpen}
        selectedTripId={trip?.id}
        onSelect={onSelect}
        onClose={sheet.close}
      />
    </>
  );
}
