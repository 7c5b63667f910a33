import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRow, ProgressBar } from '../../../components';
import { useSecondsUntil } from '../../../hooks';
import { tw } from '../../../theme';
import type { TimedQuote } from '../hooks/useQuote';

interface QuoteCountdownProps {
  quote: TimedQuote;
}

export function QuoteCountdown({ quote }: QuoteCountdownProps) {
  const { t } = useTranslation('swap');
  const seconds = useSecondsUntil(quote.deadlineMs);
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
