import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../api';
import { AppText, Touchable } from '../../../components';
import { colors, tw } from '../../../theme';

const ACTIONS = [
  { name: 'load', Icon: Plus, routeName: 'Load' },
  { name: 'swap', Icon: ArrowLeftRight, routeName: 'Swap' },
  { name: 'send', Icon: ArrowUpRight, routeName: 'Send' },
  { name: 'split', Icon: Users, routeName: 'Splits' },
] as const;

export function QuickActions() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  return (
    <View style={tw`flex-row`}>
      {ACTIONS.map(({ name, Icon, routeName }) => {
        const isPrimary = name === 'load';
        return (
          <Touchable
            key={name}
            isDisabled={isOffline}
            onPress={() => navigation.navigate(routeName)}
            style={tw`flex-1 items-center gap-1.5`}
          >
            <View
              style={tw.style(
                'size-13 items-center justify-center rounded-full',
                isPrimary ? 'bg-accent' : 'bg-surface-raised'
              )}
            >
              <Icon
                size={22}
                color={isPrimary ? colors['on-accent'] : colors.text}
              />
            </View>
            <AppText variant="badge" numberOfLines={1} adjustsFontSizeToFit>
              {t(`actions.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
