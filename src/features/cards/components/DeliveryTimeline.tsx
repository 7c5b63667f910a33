import Check from 'lucide-react-native/icons/check';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { Surface } from '../../../components';
import type { Card } from '../hooks/useCards';
import { TimelineStep } from './TimelineStep';

interface DeliveryTimelineProps {
  card: Card;
}

export function DeliveryTimeline({ card }: DeliveryTimelineProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'delivery' });
  return (
    <Surface>
      <TimelineStep
        isFirst
        icon={Check}
        title={t('ordered')}
        occurredAt={card.createdAt}
      />
      <TimelineStep
        icon={Truck}
        title={t('shipped')}
        occurredAt={card.shippedAt}
        isComplete={card.state !== 'ordered'}
      />
      <TimelineStep
        icon={Mailbox}
        title={t('delivered')}
        occurredAt={card.deliveredAt}
      />
    </Surface>
  );
}
