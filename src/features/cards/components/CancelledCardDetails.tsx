import { useNavigation } from '@react-navigation/native';
import CreditCardX from 'lucide-react-native/icons/credit-card-x';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import {
  DetailRow,
  IconBadge,
  ListRow,
  RowGroup,
  Section,
  StatusMessage,
} from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import { findCardByType } from '../cardSelectors';
import { useCards } from '../hooks/useCards';
import { useReturnToCardTab } from '../hooks/useReturnToCardTab';
import { CardRow } from './CardRow';
import { PhysicalCardRow } from './PhysicalCardRow';

interface CancelledCardDetailsProps {
  card: Schemas['CardSummary'];
}

export function CancelledCardDetails({ card }: CancelledCardDetailsProps) {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  const returnToCardTab = useReturnToCardTab();
  const cards = useCards().data;
  const replacement = findCardByType(cards, card.type);
  const canOrderCard = cards && !replacement && card.type === 'physical';
  const { cancellationReason, cancelledAt } = card;

  return (
    <>
      <StatusMessage
        icon={CreditCardX}
        color="danger"
        title={t('notFound.title')}
        message={t('notFound.message')}
      />
      <CardRow card={card} />
      <RowGroup>
        {cancelledAt && (
          <DetailRow
            label={t('cancellation.date')}
            value={formatDateTime(cancelledAt)}
          />
        )}
        {cancellationReason !== '' && (
          <DetailRow
            label={t('cancellation.reason')}
            value={t(`cancellation.reasons.${cancellationReason}`)}
          />
        )}
        <ListRow
          title={t('cancellation.payments')}
          leading={<IconBadge icon={ReceiptText} />}
          onPress={() =>
            navigation.navigate('Transactions', { cardId: card.id })
          }
        />
        {canOrderCard && <PhysicalCardRow />}
      </RowGroup>
      {replacement && (
        <Section title={t('cancellation.replacement')}>
          <CardRow
            card={replacement}
            onPress={() => returnToCardTab(replacement.id)}
          />
        </Section>
      )}
    </>
  );
}
