import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';

/** The IconBadge props of each notification category. */
export const NOTIFICATION_BADGES = {
  purchases: { icon: CreditCard, color: 'accent' },
  payments: { icon: ArrowDownUp, color: 'transport' },
  splits: { icon: Users, color: 'accommodation' },
  cashback: { icon: BadgePercent, color: 'success' },
  rates: { icon: TrendingUp, color: 'drinks' },
  account: { icon: User, color: 'accent' },
  security: { icon: ShieldCheck, color: 'warning' },
} as const;
