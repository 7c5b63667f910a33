import { useTranslation } from 'react-i18next';
import { CancelledError } from '../../../api';
import { Button, ErrorNotice, Notice } from '../../../components';
import { useBiometry, useEnrolment } from '../../device-auth';
import { useBiometricSignIn } from '../hooks/useBiometricSignIn';

/** Shows only on a phone where an account has turned biometrics on. */
export function BiometricSignInButton() {
  const { t } = useTranslation('signIn');
  const { isUnavailable, name, icon } = useBiometry();
  const { data: enrolment } = useEnrolment();
  const signIn = useBiometricSignIn();

  return (
    <>
      {enrolment && !enrolment.isKeyDeleted && !isUnavailable && (
        <Button
          label={t('biometrics.submit', { name })}
          variant="secondary"
          icon={icon}
          isLoading={signIn.isPending}
          requiresConnection
          onPress={() => signIn.mutate(enrolment.userId)}
        />
      )}
      {signIn.error instanceof CancelledError && (
        <Notice color="warning" message={t('biometrics.notVerified')} />
      )}
      <ErrorNotice error={signIn.error} />
    </>
  );
}
