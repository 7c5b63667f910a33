import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import CreditCard from 'lucide-react-native/icons/credit-card';
import House from 'lucide-react-native/icons/house';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardScreen, usePresentOpenApprovals } from '../features/cards';
import { HomeScreen } from '../features/home';
import { OffersScreen } from '../features/offers';
import { ProfileScreen } from '../features/settings';
import { CardTransactions } from '../features/transactions';
import { useActiveOrNextTrip } from '../features/trips';
import { WalletsScreen } from '../features/wallets';
import { i18n } from '../i18n';
import { fonts, useTheme } from '../theme';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS = {
  Home: House,
  Wallets: Wallet,
  Card: CreditCard,
  Offers: Tag,
  Profile: User,
};
const TAB_BAR_HEIGHT = 58;

function buildTabOptions(
  routeName: keyof TabRoutes,
  bottomInset: number
): BottomTabNavigationOptions {
  const Icon = TAB_ICONS[routeName];
  return {
    headerShown: false,
    title: i18n.t(`tabs.${routeName}`),
    tabBarIcon: ({ color }) => <Icon size={24} color={color} />,
    // Five scaled labels would not fit. iOS shows an enlarged label on a long press.
    tabBarAllowFontScaling: false,
    // Before Android 15 the window shrinks for the keyboard, which would lift the bar above it.
    tabBarHideOnKeyboard: Platform.OS === 'android',
    tabBarLabelStyle: {
      fontFamily: fonts.medium,
      fontSize: 11,
      fontWeight: 'normal',
    },
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottomInset, paddingTop: 2 },
  };
}

function OffersTab() {
  return <OffersScreen trip={useActiveOrNextTrip()} />;
}

export function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  usePresentOpenApprovals();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        ...buildTabOptions(route.name, insets.bottom),
        tabBarInactiveTintColor: colors['text-muted'],
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Wallets" component={WalletsScreen} />
      <Tab.Screen name="Card">
        {(props) => <CardScreen {...props} Transactions={CardTransactions} />}
      </Tab.Screen>
      <Tab.Screen name="Offers" component={OffersTab} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
