import { useNavigation } from '@react-navigation/native';
import Barcode from 'lucide-react-native/icons/barcode';
import MailX from 'lucide-react-native/icons/mail-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconBadge,
  ListRow,
  PaymentCard,
  RowAction,
  RowGroup,
  useCopyText,
} from '../../../components';
import { formatDeliveryAddress } from '../deliveryLabels';
import type { Card } from '../hooks/useCards';
import { DeliveryTimeline } from './DeliveryTimeline';

interface DeliveryOverviewProps {
  card: Card;
}

/** A physical card between its order and its activation. */
export function DeliveryOverview({ card }: DeliveryOverviewProps) {
  const { t } = useTranslation(['cards', 'common']);
  const navigation = useNavigation();
  const copyText = useCopyText();
  const params = { cardId: card.id };

  return (
    <>
      <PaymentCard type={card.type} last4={card.last4} />
      <DeliveryTimeline card={card} />
      {/* Offered in every state, because a card can arrive before its delivery callbacks do. */}
      <Button
        label={t('activation.title')}
        variant={card.state === 'ordered' ? 'secondary' : 'primary'}
        requiresConnection
        onPress={() => navigation.navigate('ActivateCard', params)}
      />
      <RowGroup>
        {card.deliveryAddress && (
          <ListRow
            title={t('delivery.address')}
            subtitle={formatDeliveryAddress(card.deliveryAddress)}
            leading={<IconBadge icon={MapPin} />}
          />
        )}
        {card.trackingNumber !== '' && (
          <ListRow
            title={t('delivery.trackingNumber')}
            subtitle={card.trackingNumber}
            leading={<IconBadge icon={Barcode} color="accommodation" />}
            trailing={<RowAction label={t('common:actions.copy')} />}
            onPress={() => copyText(card.trackingNumber)}
          />
        )}
        <ListRow
          title={t('delivery.notReceived')}
          subtitle={t('delivery.notReceivedSubtitle')}
          leading={<IconBadge icon={MailX} color="danger" />}
          onPress={() => navigation.navigate('SecureCard', params)}
        />
      </RowGroup>
    </>
  );
}
