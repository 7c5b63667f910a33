import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup, Section } from '../../../components';

export function EmergencyActions() {
  const { t } = useTranslation('help', { keyPrefix: 'emergency' });
  const navigation = useNavigation();
  return (
    <Section title={t('title')}>
      <RowGroup>
        <ListRow
          title={t('secureCard')}
          subtitle={t('secureCardSubtitle')}
          leading={<IconBadge icon={ShieldAlert} color="danger" />}
          onPress={() => navigation.navigate('SecureCard')}
        />
        <ListRow
          title={t('removeDevice')}
          subtitle={t('removeDeviceSubtitle')}
          leading={<IconBadge icon={Smartphone} color="warning" />}
          onPress={() => navigation.navigate('Security')}
        />
      </RowGroup>
    </Section>
  );
}
