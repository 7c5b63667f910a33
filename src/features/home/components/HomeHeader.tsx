import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Avatar,
  HeaderTitleSlot,
  IconButton,
  Touchable,
} from '../../../components';
import { useTheme } from '../../../theme';
import { getFirstName } from '../../../utils/text';
import { useCurrentUser } from '../../account';
import { InboxButton } from '../../notifications';

export function HomeHeader() {
  const { t } = useTranslation('home');
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { legalName } = useCurrentUser();

  return (
    <View style={tw`flex-row items-center gap-2 px-5 py-3`}>
      <Touchable
        aria-label={t('openProfile')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
      >
        <Avatar name={legalName} color="accent" size={44} />
      </Touchable>
      <HeaderTitleSlot>
        <AppText
          role="heading"
          variant="section"
          numberOfLines={2}
          style={tw`ml-1`}
        >
          {t('greeting', { name: getFirstName(legalName) })}
        </AppText>
      </HeaderTitleSlot>
      <IconButton
        icon={ScanLine}
        label={t('scanCode')}
        onPress={() => navigation.navigate('ScanCode')}
      />
      <InboxButton />
    </View>
  );
}
