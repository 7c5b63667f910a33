import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Ban from 'lucide-react-native/icons/ban';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleX from 'lucide-react-native/icons/circle-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import CreditCardCheck from 'lucide-react-native/icons/credit-card-check';
import CreditCardX from 'lucide-react-native/icons/credit-card-x';
import Flag from 'lucide-react-native/icons/flag';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import LogIn from 'lucide-react-native/icons/log-in';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Split from 'lucide-react-native/icons/split';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Notification } from './types';

/** The IconBadge props of each notification category. */
export const CATEGORY_BADGES = {
  purchases: { icon: CreditCard, color: 'accent' },
  payments: { icon: ArrowDownUp, color: 'transport' },
  splits: { icon: Users, color: 'accommodation' },
  cashback: { icon: BadgePercent, color: 'success' },
  rates: { icon: TrendingUp, color: 'drinks' },
  account: { icon: User, color: 'accent' },
  security: { icon: ShieldCheck, color: 'warning' },
} as const;

export const KIND_BADGES = {
  purchase: { icon: ShoppingBag, color: 'accent' },
  purchase_declined: { icon: CircleX, color: 'danger' },
  refund: { icon: Undo2, color: 'success' },
  payment_approval: { icon: ShieldQuestionMark, color: 'warning' },
  load: { icon: CirclePlus, color: 'success' },
  pending: { icon: Hourglass, color: 'accent' },
  payment_failed: { icon: TriangleAlert, color: 'danger' },
  money_received: { icon: ArrowDownLeft, color: 'success' },
  money_taken: { icon: CircleMinus, color: 'warning' },
  bank_transfer: { icon: Landmark, color: 'transport' },
  balance_correction: { icon: Scale, color: 'accent' },
  low_balance: { icon: Wallet, color: 'warning' },
  auto_top_up: { icon: RefreshCw, color: 'transport' },
  cashback: { icon: BadgePercent, color: 'success' },
  swap: { icon: ArrowLeftRight, color: 'drinks' },
  rate_target: { icon: TrendingUp, color: 'drinks' },
  split: { icon: Split, color: 'accommodation' },
  reminder: { icon: BellRing, color: 'accommodation' },
  settled: { icon: Handshake, color: 'success' },
  request_cancelled: { icon: Ban, color: 'text-muted' },
  group: { icon: Users, color: 'accommodation' },
  expense: { icon: ReceiptText, color: 'accommodation' },
  card_ready: { icon: CreditCardCheck, color: 'success' },
  card_delivery: { icon: Truck, color: 'warning' },
  card_frozen: { icon: Snowflake, color: 'accent' },
  card_cancelled: { icon: CreditCardX, color: 'danger' },
  pin_changed: { icon: KeyRound, color: 'transport' },
  phone_wallet: { icon: SmartphoneNfc, color: 'accent' },
  sign_in: { icon: LogIn, color: 'warning' },
  security: { icon: ShieldCheck, color: 'warning' },
  personal_details: { icon: User, color: 'accent' },
  student: { icon: GraduationCap, color: 'accommodation' },
  support: { icon: MessagesSquare, color: 'transport' },
  dispute: { icon: Flag, color: 'warning' },
} as const;

/** An earlier release stored no `kind`, and a newer server can send one that this app lacks. */
export function getNotificationBadge({ category, kind }: Notification) {
  return (kind && KIND_BADGES[kind]) ?? CATEGORY_BADGES[category];
}
