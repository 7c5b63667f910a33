import CreditCard from 'lucide-react-native/icons/credit-card';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { IconBadge, ListRow, RowGroup, Section } from '../../../components';
import { formatShortDate } from '../../../utils/dates';
import { useCardReportPreview } from '../hooks/useCardReport';

interface ReportOutcomeProps {
  card: Schemas['Card'];
  hasPayments: boolean;
}

export function ReportOutcome({ card, hasPayments }: ReportOutcomeProps) {
  const { t } = useTranslation('secureCard', { keyPrefix: 'outcome' });
  const nextUpdateOn = useCardReportPreview(card.id).data?.nextUpdateOn;
  return (
    <Section title={t('title')}>
      <RowGroup>
        <ListRow
          title={t(`${card.type}.title`)}
          subtitle={t(`${card.type}.subtitle`)}
          leading={<IconBadge icon={CreditCard} />}
        />
        {hasPayments ? (
          <ListRow
            title={t('caseTitle')}
            subtitle={
              nextUpdateOn &&
              t('caseSubtitle', { date: formatShortDate(nextUpdateOn) })
            }
            leading={<IconBadge icon={MessagesSquare} color="transport" />}
          />
        ) : (
          <ListRow
            title={t('moneyTitle')}
            subtitle={t('moneySubtitle')}
            leading={<IconBadge icon={Wallet} color="success" />}
          />
        )}
      </RowGroup>
    </Section>
  );
}
