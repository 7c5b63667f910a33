import { useNavigation } from '@react-navigation/native';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, Pill } from '../../../components';
import { useEmergencyCodeStatus } from '../hooks/useEmergencyCode';

export function EmergencyCodeRow() {
  const { t } = useTranslation('security');
  const navigation = useNavigation();
  const state = useEmergencyCodeStatus().data?.state;
  return (
    <ListRow
      title={t('emergencyCode.title')}
      subtitle={t('emergencyCode.subtitle')}
      leading={<IconBadge icon={Snowflake} color="transport" />}
      trailing={
        state && (
          <Pill
            label={t(`emergencyCode.states.${state}`)}
            color={state === 'active' ? 'success' : 'warning'}
          />
        )
      }
      onPress={() => navigation.navigate('EmergencyCode')}
    />
  );
}
