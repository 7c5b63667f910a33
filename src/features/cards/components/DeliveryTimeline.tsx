import Check from 'lucide-react-native/icons/check';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { RowGroup, TimelineRow } from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import { describeExpectedDate } from '../deliveryLabels';
import type { Card } from '../hooks/useCards';

interface DeliveryTimelineProps {
  card: Card;
}

export function DeliveryTimeline({ card }: DeliveryTimelineProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'delivery' });
  const { createdAt, deliveredAt, shippedAt } = card;
  // `shippedAt` stays null if the issuer's "shipped" callback was lost.
  const isShipped = card.state !== 'ordered';
  const shippingStatus = t(isShipped ? 'complete' : 'pending');

  return (
    <RowGroup>
      <TimelineRow
        isFirst
        icon={Check}
        color="success"
        title={t('ordered')}
        subtitle={formatDateTime(createdAt)}
      />
      <TimelineRow
        icon={Truck}
        color="success"
        title={t('shipped')}
        subtitle={shippedAt ? formatDateTime(shippedAt) : shippingStatus}
        isComplete={isShipped}
      />
      <TimelineRow
        isLast
        icon={Mailbox}
        color="success"
        title={t('delivered')}
        subtitle={
          deliveredAt ? formatDateTime(deliveredAt) : describeExpectedDate(card)
        }
        isComplete={deliveredAt !== null}
      />
    </RowGroup>
  );
}
