import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import {
  Footnote,
  IconBadge,
  ListRow,
  QueryContent,
  RowGroup,
  Screen,
  Section,
  SkeletonRows,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { BiometricSettingsRows } from '../../device-auth';
import { DeviceRow } from '../components/DeviceRow';
import { EmergencyCodeRow } from '../components/EmergencyCodeRow';
import { useDevices } from '../hooks/useDevices';

export function SecurityScreen({ navigation }: StackScreenProps<'Security'>) {
  const { t } = useTranslation('security');
  const devicesQuery = useDevices();

  return (
    <Screen title={t('title')} query={devicesQuery}>
      <Section title={t('signInTitle')}>
        <RowGroup>
          <ListRow
            title={t('password.title')}
            leading={<IconBadge icon={KeyRound} />}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <BiometricSettingsRows />
        </RowGroup>
      </Section>
      <Section title={t('lostPhoneTitle')}>
        <RowGroup>
          <EmergencyCodeRow />
        </RowGroup>
      </Section>
      <Section title={t('devices.title')}>
        <QueryContent
          query={devicesQuery}
          skeleton={<SkeletonRows rowCount={2} />}
        >
          {(devices) => (
            <>
              <RowGroup>
                {devices.map((device) => (
                  <DeviceRow key={device.id} device={device} />
                ))}
              </RowGroup>
              {devices.length > 1 && <Footnote text={t('devices.note')} />}
            </>
          )}
        </QueryContent>
      </Section>
    </Screen>
  );
}
