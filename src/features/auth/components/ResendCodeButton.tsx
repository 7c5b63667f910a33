import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../api';
import type { Schemas } from '../../../api';
import { AppText, ErrorNotice, TextButton } from '../../../components';
import { useSecondsUntil, useToast } from '../../../hooks';
import { useTheme } from '../../../theme';
import { useResendCode } from '../hooks/useResendCode';

interface ResendCodeButtonProps {
  oneTimeCode: Schemas['OneTimeCode'];
  /** Called once a new code has replaced the previous one. */
  onResent: (newCode: Schemas['OneTimeCode']) => void;
}

function computeResendTime({
  resendDelaySeconds,
}: Schemas['OneTimeCode']): number {
  return Date.now() + resendDelaySeconds * 1000;
}

/** Counts down the server's resend delay, then offers a new code. A fallback code cannot be resent. */
export function ResendCodeButton({
  oneTimeCode,
  onResent,
}: ResendCodeButtonProps) {
  const { t } = useTranslation('oneTimeCodes');
  const { tw } = useTheme();
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const resendCode = useResendCode();
  const [resendTimeMs, setResendTimeMs] = useState(() =>
    computeResendTime(oneTimeCode)
  );
  const remainingSeconds = useSecondsUntil(resendTimeMs);

  function handleResent(newCode: Schemas['OneTimeCode']): void {
    setResendTimeMs(computeResendTime(newCode));
    showToast(t('resent'));
    onResent(newCode);
  }

  if (oneTimeCode.isFallback) {
    return null;
  }
  return (
    <View>
      <View style={tw`min-h-11 items-start justify-center`}>
        {remainingSeconds > 0 ? (
          <AppText variant="label" color="text-muted">
            {t('resendCountdown', { seconds: remainingSeconds })}
          </AppText>
        ) : (
          <TextButton
            label={t('resend')}
            isDisabled={isOffline || resendCode.isPending}
            onPress={() =>
              resendCode.mutate(oneTimeCode.codeId, { onSuccess: handleResent })
            }
          />
        )}
      </View>
      <ErrorNotice error={resendCode.error} />
    </View>
  );
}
