import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import type { Schemas } from '../../../api';
import {
  ConfirmSheet,
  IconBadge,
  ListRow,
  TextButton,
} from '../../../components';
import { useDisclosure } from '../../../hooks';
import { formatRecentTime, formatShortDate } from '../../../utils/dates';
import { useRemoveDevice } from '../hooks/useDevices';

interface DeviceRowProps {
  device: Schemas['Device'];
}

export function DeviceRow({ device }: DeviceRowProps) {
  const { t } = useTranslation(['security', 'common']);
  const isOffline = useIsOffline();
  const removeDevice = useRemoveDevice(device);
  const confirmation = useDisclosure();
  const { name, isCurrent, lastActiveAt, createdAt } = device;

  function describeActivity(): string {
    if (isCurrent) {
      return t('devices.current');
    }
    return lastActiveAt === null
      ? t('devices.signedOut', { date: formatShortDate(createdAt) })
      : t('devices.lastActive', { time: formatRecentTime(lastActiveAt) });
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={describeActivity()}
        subtitleColor={isCurrent ? 'success' : 'text-muted'}
        leading={
          <IconBadge
            icon={Smartphone}
            color={isCurrent ? 'success' : 'text-muted'}
          />
        }
        trailing={
          <TextButton
            label={t('common:actions.remove')}
            spokenLabel={t('devices.remove', { name })}
            color="danger"
            isDisabled={isOffline || removeDevice.isPending}
            onPress={confirmation.open}
          />
        }
      />
      <ConfirmSheet
        isVisible={confirmation.isOpen}
        title={t('devices.confirmTitle', { name })}
        message={t(
          isCurrent ? 'devices.confirmCurrentMessage' : 'devices.confirmMessage'
        )}
        confirmLabel={t('devices.confirm')}
        isDestructive
        onConfirm={removeDevice.mutate}
        onClose={confirmation.close}
      />
    </>
  );
}
