import { useNavigation } from '@react-navigation/native';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow } from '../../../components';

interface WrapUpRowProps {
  tripId: string;
}

export function WrapUpRow({ tripId }: WrapUpRowProps) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('links.wrapUp')}
      subtitle={t('links.wrapUpHint')}
      leading={<IconBadge icon={PlaneLanding} />}
      onPress={() => navigation.navigate('TripWrapUp', { tripId })}
    />
  );
}
