import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { EmptyState, PaymentCard } from '../../../components';
import { isCardActivated } from '../cardSelectors';
import type { Card } from '../hooks/useCards';
import { ActivatedCardOverview } from './ActivatedCardOverview';
import { DeliveryOverview } from './DeliveryOverview';

interface CardOverviewProps {
  /** Undefined until the issuer has created the user's first card. */
  card: Card | undefined;
}

export function CardOverview({ card }: CardOverviewProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'issuing' });
  if (card && isCardActivated(card)) {
    // The key discards revealed details when another card is selected.
    return <ActivatedCardOverview key={card.id} card={card} />;
  }
  if (card?.type === 'physical') {
    return <DeliveryOverview card={card} />;
  }
  return (
    <>
      <PaymentCard type="virtual" last4={null} />
      <EmptyState icon={Hourglass} title={t('title')} message={t('message')} />
    </>
  );
}
