import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowAction } from '../../../components';
import { formatShortDate } from '../../../utils/dates';
import { findCardByType, isCardActivated } from '../cardSelectors';
import { describeExpectedDate } from '../deliveryLabels';
import { useCards } from '../hooks/useCards';

/** A row that orders, tracks or activates the physical card, depending on its state. */
export function PhysicalCardRow() {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  const card = findCardByType(useCards().data, 'physical');

  if (card === undefined) {
    return (
      <ListRow
        title={t('order.title')}
        subtitle={t('order.subtitle')}
        leading={<IconBadge icon={CreditCard} color="warning" />}
        onPress={() => navigation.navigate('OrderCard')}
      />
    );
  }
  if (isCardActivated(card)) {
    return null;
  }

  const params = { cardId: card.id };
  const hasShipped = card.state !== 'ordered';
  return (
    <ListRow
      title={t('names.physical')}
      subtitle={
        card.deliveredAt
          ? t('delivery.deliveredOn', {
              date: formatShortDate(card.deliveredAt),
            })
          : describeExpectedDate(card)
      }
      leading={<IconBadge icon={Truck} color="warning" />}
      trailing={
        <RowAction
          label={t(hasShipped ? 'activation.action' : 'delivery.track')}
        />
      }
      onPress={() =>
        hasShipped
          ? navigation.navigate('ActivateCard', params)
          : navigation.navigate('Tabs', { screen: 'Card', params })
      }
    />
  );
}
