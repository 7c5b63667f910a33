import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Compass from 'lucide-react-native/icons/compass';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plane from 'lucide-react-native/icons/plane';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Ticket from 'lucide-react-native/icons/ticket';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ColorName } from '../../theme';
import type { OfferCategory } from './types';

export const CATEGORY_BADGES: Record<
  OfferCategory,
  { icon: LucideIcon; color: ColorName }
> = {
  stays: { icon: BedDouble, color: 'accommodation' },
  food: { icon: Utensils, color: 'food' },
  tours: { icon: Compass, color: 'success' },
  transport: { icon: TrainFront, color: 'transport' },
  flights: { icon: Plane, color: 'accent' },
  entertainment: { icon: Ticket, color: 'drinks' },
  shopping: { icon: ShoppingBag, color: 'food' },
  tech: { icon: Smartphone, color: 'accent' },
  wellbeing: { icon: HeartPulse, color: 'drinks' },
};

export const OFFER_CATEGORIES = Object.keys(CATEGORY_BADGES) as OfferCategory[];
