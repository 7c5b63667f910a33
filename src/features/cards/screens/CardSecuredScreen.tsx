import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconBadge,
  ListRow,
  RowGroup,
  Screen,
  StatusMessage,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { formatShortDate } from '../../../utils/dates';
import { findCardByType, isCardActivated } from '../cardSelectors';
import { CardRow } from '../components/CardRow';
import { describeExpectedDate, formatDeliveryAddress } from '../deliveryLabels';
import { useCards } from '../hooks/useCards';
import type { Card } from '../hooks/useCards';

function getReplacementStatus(replacement: Card | undefined) {
  if (replacement === undefined) {
    return 'none';
  }
  if (replacement.type === 'physical') {
    return 'ordered';
  }
  return isCardActivated(replacement) ? 'ready' : 'issuing';
}

export function CardSecuredScreen({
  navigation,
  route,
}: StackScreenProps<'CardSecured'>) {
  const { t } = useTranslation(['secureCard', 'common', 'messages']);
  const { cardType, supportCase } = route.params;
  const replacement = findCardByType(useCards().data, cardType);

  return (
    <Screen
      headerVariant="plain"
      footer={
        <Button label={t('common:actions.done')} onPress={navigation.goBack} />
      }
    >
      <StatusMessage
        icon={ShieldCheck}
        color="success"
        title={t('result.title')}
        message={t(`result.messages.${getReplacementStatus(replacement)}`)}
      />
      {replacement?.type === 'virtual' && <CardRow card={replacement} />}
      {replacement?.deliveryAddress && (
        <RowGroup>
          <ListRow
            title={describeExpectedDate(replacement)}
            subtitle={formatDeliveryAddress(replacement.deliveryAddress)}
            leading={<IconBadge icon={Truck} color="warning" />}
          />
        </RowGroup>
      )}
      {supportCase && (
        <RowGroup>
          <ListRow
            title={t('messages:caseNumber', { number: supportCase.number })}
            subtitle={
              supportCase.nextUpdateOn
                ? t('outcome.caseSubtitle', {
                    date: formatShortDate(supportCase.nextUpdateOn),
                  })
                : undefined
            }
            leading={<IconBadge icon={MessagesSquare} color="transport" />}
            onPress={() =>
              navigation.replace('SupportCase', { caseId: supportCase.id })
            }
          />
        </RowGroup>
      )}
    </Screen>
  );
}
