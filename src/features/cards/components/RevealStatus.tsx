import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useIsOffline } from '../../../api';
import { AppText, TextButton } from '../../../components';
import { useTheme } from '../../../theme';
import type { CardReveal } from '../hooks/useCardReveal';
import { RevealCountdown } from './RevealCountdown';

interface RevealStatusProps {
  reveal: CardReveal;
}

/** The line below the card image: how to show its details, or when they hide. */
export function RevealStatus({
  reveal: { secrets, isPending, hideSecrets },
}: RevealStatusProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'reveal' });
  const { colors, tw } = useTheme();
  const idleHint = t(useIsOffline() ? 'offlineHint' : 'hint');

  return (
    <View
      style={tw`-mb-3 min-h-11 flex-row items-center justify-center gap-3 px-3`}
    >
      {secrets ? (
        <>
          <RevealCountdown
            deadlineMs={secrets.deadlineMs}
            totalSeconds={secrets.displaySeconds}
          />
          <TextButton
            label={t('hide')}
            spokenLabel={t('hideLabel')}
            onPress={hideSecrets}
          />
        </>
      ) : (
        <>
          {isPending && <ActivityIndicator color={colors['text-muted']} />}
          <AppText
            variant="caption"
            color="text-muted"
            style={tw`shrink py-2 text-center`}
          >
            {isPending ? t('pendingHint') : idleHint}
          </AppText>
        </>
      )}
    </View>
  );
}
