import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice } from '../../../components';
import { useSecondsUntil } from '../../../hooks';
import { useTheme } from '../../../theme';
import { formatCountdown } from '../../../utils/dates';
import { useAllowDccOnce } from '../hooks/useCardControls';
import type { Card } from '../hooks/useCards';

interface DccAllowanceProps {
  card: Card;
}

/** The "Allow once" button, or the time left while the allowance is in effect. */
export function DccAllowance({ card }: DccAllowanceProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'dcc' });
  const { tw } = useTheme();
  const allowDccOnce = useAllowDccOnce();
  const seconds = useSecondsUntil(card.dccAllowanceDeadlineMs);

  return (
    <View style={tw`pb-2.5`}>
      {seconds > 0 ? (
        <Notice
          color="success"
          title={t('allowanceTitle')}
          message={t('allowanceMessage', {
            timeLeft: formatCountdown(seconds),
          })}
        />
      ) : (
        <Button
          label={t('allowOnce')}
          variant="secondary"
          isLoading={allowDccOnce.isPending}
          requiresConnection
          onPress={() => allowDccOnce.mutate(card.id)}
        />
      )}
    </View>
  );
}
