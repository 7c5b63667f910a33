import Plane from 'lucide-react-native/icons/plane';
import { IconBadge } from '../../../components';
import { CATEGORY_BADGES } from '../../transactions';
import type { Cost } from '../types';

interface CostBadgeProps {
  cost: Cost;
}

export function CostBadge({ cost: { category, isFlight } }: CostBadgeProps) {
  const { icon, color } = CATEGORY_BADGES[category];
  return <IconBadge icon={isFlight ? Plane : icon} color={color} />;
}
