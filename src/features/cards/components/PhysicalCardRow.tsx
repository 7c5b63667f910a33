import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowAction } from '../../../components';
import { formatShortDate } from '../../../utils/dates';
import {
  findCardByType,
  getLatestDeliveryStep,
  isCardActivated,
} from '../cardSelectors';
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
  const step = getLatestDeliveryStep(card);
  const hasShipped = step.name !== 'ordered';
  return (
    <ListRow
      title={t('names.physical')}
      subtitle={t(`delivery.${step.name}On`, {
        date: formatShortDate(step.occurredAt),
      })}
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
