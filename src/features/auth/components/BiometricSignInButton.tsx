import { useTranslation } from 'react-i18next';
import { CancelledError } from '../../../api';
import { Button, ErrorNotice, Notice } from '../../../components';
import {
  KeyStatusNotice,
  useBiometry,
  useEnrolment,
  useKeyStatus,
} from '../../device-auth';
import { useBiometricSignIn } from '../hooks/useBiometricSignIn';

/** Shows only on a phone where an account has turned biometrics on. */
export function BiometricSignInButton() {
  const { t } = useTranslation('signIn');
  const { isUnavailable, name, icon } = useBiometry();
  const { data: enrolment } = useEnrolment();
  const isKeyUsable = useKeyStatus() === 'usable';
  const signIn = useBiometricSignIn();

  return (
    <>
      {enrolment && isKeyUsable && !isUnavailable && (
        <Button
          label={t('biometrics.submit', { name })}
          variant="secondary"
          icon={icon}
          isLoading={signIn.isPending}
          requiresConnection
          onPress={() => signIn.mutate(enrolment.userId)}
        />
      )}
      <KeyStatusNotice />
      {isKeyUsable && signIn.error instanceof CancelledError && (
        <Notice color="warning" message={t('biometrics.notVerified')} />
      )}
      <ErrorNotice error={signIn.error} />
    </>
  );
}
