import CreditCard from 'lucide-react-native/icons/credit-card';
import { IconBadge } from '../../../components';
import type { FundingCard } from '../hooks/useFundingCards';

const BRAND_COLORS = { visa: 'accent', mastercard: 'warning' } as const;

interface FundingCardBadgeProps {
  card: FundingCard;
}

export function FundingCardBadge({ card }: FundingCardBadgeProps) {
  return <IconBadge icon={CreditCard} color={BRAND_COLORS[card.brand]} />;
}
