import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BedDouble from 'lucide-react-native/icons/bed-double';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import Wine from 'lucide-react-native/icons/wine';
import { i18n } from '../../i18n';
import type { ColorName } from '../../theme';
import type { MerchantCategory } from './types';

/** The props of an IconBadge. */
export interface Badge {
  icon: LucideIcon;
  color: ColorName;
}

export const MERCHANT_CATEGORIES: MerchantCategory[] = [
  'food',
  'drinks',
  'transport',
  'accommodation',
  'other',
];

export const CATEGORY_BADGES: Record<MerchantCategory | 'cash', Badge> = {
  food: { icon: Utensils, color: 'food' },
  drinks: { icon: Wine, color: 'drinks' },
  transport: { icon: TrainFront, color: 'transport' },
  accommodation: { icon: BedDouble, color: 'accommodation' },
  other: { icon: ShoppingBag, color: 'accent' },
  cash: { icon: Banknote, color: 'success' },
};

export function getCategoryName(category: MerchantCategory): string {
  return i18n.t(`categories.${category}`, { ns: 'transactions' });
}
