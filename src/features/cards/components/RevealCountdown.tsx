import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ProgressBar } from '../../../components';
import { useSecondsUntil } from '../../../hooks';
import { useTheme } from '../../../theme';

interface RevealCountdownProps {
  deadlineMs: number;
  totalSeconds: number;
}

export function RevealCountdown({
  deadlineMs,
  totalSeconds,
}: RevealCountdownProps) {
  const { t } = useTranslation('cards');
  const { tw } = useTheme();
  const seconds = useSecondsUntil(deadlineMs);
  return (
    <>
      <AppText
        variant="caption"
        color="text-muted"
        style={tw`min-w-21 tabular-nums`}
      >
        {t('reveal.countdown', { seconds })}
      </AppText>
      <View style={tw`flex-1`}>
        <ProgressBar fraction={seconds / totalSeconds} />
      </View>
    </>
  );
}
