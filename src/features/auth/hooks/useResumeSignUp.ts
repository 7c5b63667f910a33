import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../../services';
import { deleteSignUpAttempt, readSignUpAttempt } from '../signUpAttempt';

// After this, the server no longer resends an attempt's code.
const ATTEMPT_LIFETIME_SECONDS = 3_600;

/** Reopens the code step of a stored sign-up, above its filled-in first step. */
export function useResumeSignUp(): void {
  const services = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    async function resumeSignUp(): Promise<void> {
      const attempt = await readSignUpAttempt(services);
      if (attempt === null) {
        return;
      }
      const { email, mobile, oneTimeCode, startedAtMs } = attempt;
      const ageSeconds = Math.max(0, (Date.now() - startedAtMs) / 1000);
      navigation.navigate('SignUp', { email, mobile });
      if (ageSeconds >= ATTEMPT_LIFETIME_SECONDS) {
        return deleteSignUpAttempt(services);
      }
      const resendDelaySeconds = oneTimeCode.resendDelaySeconds - ageSeconds;
      navigation.navigate('SignUpCode', {
        email,
        oneTimeCode: { ...oneTimeCode, resendDelaySeconds },
      });
    }
    resumeSignUp();
  }, [navigation, services]);
}
