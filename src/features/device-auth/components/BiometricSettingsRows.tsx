import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { IconBadge, ListRow, SwitchRow } from '../../../components';
import { useDisclosure, useToast } from '../../../hooks';
import { useCurrentUser } from '../../account';
import { useBiometry } from '../hooks/useBiometry';
import {
  useDisableBiometrics,
  useEnableBiometrics,
} from '../hooks/useBiometricKey';
import {
  useEnrolment,
  useEnrolmentStore,
  useKeyStatus,
} from '../hooks/useEnrolment';
import { PasswordSheet } from './PasswordSheet';

/** The biometrics and app lock switches, for a RowGroup. */
export function BiometricSettingsRows() {
  const { t } = useTranslation('biometrics');
  const { showErrorToast } = useToast();
  const isOffline = useIsOffline();
  const { isUnavailable, name, icon } = useBiometry();
  const { id: userId } = useCurrentUser();
  const keyStatus = useKeyStatus();
  const { data: enrolment } = useEnrolment();
  const { saveEnrolment } = useEnrolmentStore();
  const enableBiometrics = useEnableBiometrics();
  const disableBiometrics = useDisableBiometrics();
  const passwordSheet = useDisclosure();
  const isEnrolled = keyStatus === 'usable';
  const isAppLockOn = enrolment?.isAppLockOn ?? false;
  const subtitleWithoutKey = isAppLockOn
    ? 'appLock.usesPassword'
    : 'appLock.needsEnrolment';

  function handleBiometricsChange(isOn: boolean): void {
    if (isOn) {
      passwordSheet.open();
    } else {
      disableBiometrics.mutateAsync().catch(showErrorToast);
    }
  }

  function handleAppLockChange(isOn: boolean): void {
    if (enrolment) {
      saveEnrolment({ ...enrolment, isAppLockOn: isOn }).catch(showErrorToast);
    }
  }

  function handlePasswordFinish(outcome: Promise<unknown>): void {
    passwordSheet.close();
    outcome.catch(showErrorToast);
  }

  // A switch that is on stays visible, so that it can be turned off.
  if (isUnavailable && !isEnrolled && !isAppLockOn) {
    return (
      <ListRow
        title={t('unavailable.title')}
        subtitle={t('unavailable.subtitle')}
        leading={<IconBadge icon={icon} color="text-muted" />}
      />
    );
  }
  return (
    <>
      <SwitchRow
        title={t('enrolment.title', { name })}
        subtitle={t('enrolment.subtitle')}
        leading={<IconBadge icon={icon} />}
        isOn={isEnrolled}
        isDisabled={isOffline || disableBiometrics.isPending}
        onChange={handleBiometricsChange}
      />
      <SwitchRow
        title={t('appLock.title')}
        subtitle={t(isEnrolled ? 'appLock.subtitle' : subtitleWithoutKey, {
          name,
        })}
        leading={<IconBadge icon={LockKeyhole} />}
        isOn={isAppLockOn}
        isDisabled={!isEnrolled && !isAppLockOn}
        onChange={handleAppLockChange}
      />
      {passwordSheet.isOpen && (
        <PasswordSheet
          offersKeyRenewal={false}
          sendRequest={(password) =>
            enableBiometrics.mutateAsync({ userId, password })
          }
          onFinish={handlePasswordFinish}
        />
      )}
    </>
  );
}
