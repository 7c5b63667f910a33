import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Globe from 'lucide-react-native/icons/globe';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, IconBadge, ToastRow } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services';
import { useTheme } from '../../../theme';
import { SessionEndNotice } from '../../account';
import { WelcomeCards } from '../components/WelcomeCards';
import { useResumeSignUp } from '../hooks/useResumeSignUp';

const MIN_REGULAR_WIDTH = 360;
const BENEFITS = [
  { name: 'currencies', icon: Globe, color: 'accent' },
  { name: 'cashback', icon: BadgePercent, color: 'success' },
  { name: 'fees', icon: Zap, color: 'warning' },
] as const;

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>) {
  const { t } = useTranslation('onboarding');
  const { colors, tw } = useTheme();
  const { Gradient } = useServices().views;
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };
  useResumeSignUp();

  return (
    <View style={[tw`flex-1 bg-background`, safeAreaPadding]}>
      <View style={tw`absolute inset-x-0 top-0 h-3/5`}>
        <Gradient
          colors={[colors['accent-glow'], colors.background]}
          direction="vertical"
        />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={tw.style(
          'grow px-5 pt-3',
          isNarrow ? 'gap-2.5 pb-3' : 'gap-4 pb-7'
        )}
      >
        <SessionEndNotice />
        <WelcomeCards />
        <AppText
          role="heading"
          variant="title"
          style={!isNarrow && tw`pb-1 text-[32px] leading-[38px]`}
        >
          {t('welcome.title')}
        </AppText>
        {BENEFITS.map(({ name, icon, color }) => (
          <View key={name} style={tw`flex-row items-center gap-3`}>
            <IconBadge icon={icon} color={color} size={36} />
            <AppText variant={isNarrow ? 'label' : 'body'} style={tw`flex-1`}>
              {t(`welcome.benefits.${name}`)}
            </AppText>
          </View>
        ))}
      </ScrollView>
      <ToastRow />
      <View style={tw`gap-2.5 px-5 pb-4 pt-2`}>
        <Button
          label={t('welcome.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          label={t('welcome.signIn')}
          variant="secondary"
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
    </View>
  );
}
