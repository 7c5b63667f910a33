import Banknote from 'lucide-react-native/icons/banknote';
import { CATEGORY_BADGES } from '../transactions';

export const SPENDING_BADGES = {
  ...CATEGORY_BADGES,
  cash: { icon: Banknote, color: 'text-muted' },
} as const;
