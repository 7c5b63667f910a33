import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuickAction } from '../../../components';
import { useTheme } from '../../../theme';
import { useCurrentUser } from '../../account';

const ACTIONS = [
  { name: 'load', icon: Plus, routeName: 'Load' },
  { name: 'swap', icon: ArrowLeftRight, routeName: 'Swap' },
  { name: 'send', icon: ArrowUpRight, routeName: 'Send' },
  { name: 'split', icon: Users, routeName: 'Splits' },
] as const;

export function QuickActions() {
  const { t } = useTranslation('home');
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { isSuspended } = useCurrentUser();

  return (
    <View style={tw`flex-row justify-center`}>
      {ACTIONS.map(({ name, icon, routeName }) => (
        <QuickAction
          key={name}
          icon={icon}
          label={t(`actions.${name}`)}
          isPrimary={name === 'load'}
          isDisabled={isSuspended && name !== 'split'}
          requiresConnection={name !== 'split'}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </View>
  );
}
