import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Logo } from '../../../components';
import { useTheme } from '../../../theme';

/** What the app switcher's snapshot shows in place of the screen. */
export function PrivacyOverlay() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('appName')}
      style={tw`flex-1 items-center justify-center bg-background`}
    >
      <Logo size={112} />
    </View>
  );
}
