import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRow, ProgressBar } from '../../../components';
import { useSecondsUntil } from '../../../hooks';
import { useTheme } from '../../../theme';
import type { ExpiringQuote, TimedQuote } from '../hooks/useTimedQuote';

interface QuoteCountdownProps {
  quote: TimedQuote<ExpiringQuote>;
}

export function QuoteCountdown({ quote }: QuoteCountdownProps) {
  const { t } = useTranslation('swap');
  const { tw } = useTheme();
  const seconds = useSecondsUntil(quote.deadlineMs);
  if (quote.lifetimeSeconds === null) {
    return null;
  }
  return (
    <View style={tw`pb-3`}>
      <DetailRow
        label={t('rateHeldFor')}
        value={seconds > 0 ? t('secondsLeft', { seconds }) : t('rateExpired')}
        valueColor={seconds > 0 ? 'accent' : 'warning'}
      />
      <ProgressBar fraction={seconds / quote.lifetimeSeconds} />
    </View>
  );
}
