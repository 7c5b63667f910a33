import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Logo } from './Logo';

export function Wordmark() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`flex-row items-center gap-1.5`}>
      <Logo size={28} color="text" />
      <AppText variant="title" allowFontScaling={false} style={tw`text-xl`}>
        {t('wordmark')}
      </AppText>
    </View>
  );
}
