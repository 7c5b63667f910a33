import BadgeDollarSign from 'lucide-react-native/icons/badge-dollar-sign';
import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plane from 'lucide-react-native/icons/plane';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Target from 'lucide-react-native/icons/target';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';

export const PROFILE_SECTIONS = [
  {
    name: 'account',
    color: 'accent',
    links: [
      { routeName: 'PersonalDetails', icon: User },
      { routeName: 'Security', icon: ShieldCheck },
      { routeName: 'NotificationPreferences', icon: Bell },
      { routeName: 'Appearance', icon: SunMoon },
      { routeName: 'CardProgram', icon: GraduationCap },
    ],
  },
  {
    name: 'money',
    color: 'transport',
    links: [
      { routeName: 'FundingCards', icon: CreditCard },
      { routeName: 'AutoTopUp', icon: RefreshCw },
      { routeName: 'Splits', icon: Users },
      { routeName: 'Trips', icon: Plane },
      { routeName: 'RateTargets', icon: Target },
      { routeName: 'Statements', icon: FileText },
      { routeName: 'ExpenseExport', icon: ReceiptText },
    ],
  },
  {
    name: 'support',
    color: 'accommodation',
    links: [
      { routeName: 'Pricing', icon: BadgeDollarSign },
      { routeName: 'Help', icon: LifeBuoy },
      { routeName: 'SupportCases', icon: MessagesSquare },
    ],
  },
] as const;
