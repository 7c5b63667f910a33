import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsOffline } from '../../../api';
import { Touchable } from '../../../components';
import { useTheme } from '../../../theme';

interface SendButtonProps {
  isDisabled: boolean;
  isSending: boolean;
  onPress: () => void;
}

export function SendButton({
  isDisabled,
  isSending,
  onPress,
}: SendButtonProps) {
  const { t } = useTranslation('messages');
  const { colors, tw } = useTheme();
  const isOffline = useIsOffline();
  return (
    <Touchable
      aria-label={t('composer.send')}
      aria-busy={isSending}
      isDisabled={isDisabled || isSending || isOffline}
      onPress={onPress}
      style={tw.style(
        'size-11 items-center justify-center rounded-full bg-accent',
        isSending && 'opacity-100'
      )}
    >
      {isSending ? (
        <ActivityIndicator color={colors['on-accent']} />
      ) : (
        <ArrowUp size={22} color={colors['on-accent']} />
      )}
    </Touchable>
  );
}
