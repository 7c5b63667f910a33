import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { EmptyState, RowGroup, Section } from '../../../components';
import type { Group } from '../types';
import { SuggestedPaymentRow } from './SuggestedPaymentRow';

interface SuggestedPaymentsProps {
  group: Group;
}

export function SuggestedPayments({ group }: SuggestedPaymentsProps) {
  const { t } = useTranslation('groups');
  const { suggestedPayments } = group;
  if (suggestedPayments.length === 0) {
    return (
      <EmptyState
        icon={Check}
        color="success"
        title={t('settleUp.settledTitle')}
        message={t('settleUp.settledMessage')}
      />
    );
  }
  return (
    <Section
      title={t('settleUp.suggestions', { count: suggestedPayments.length })}
    >
      <RowGroup>
        {suggestedPayments.map((suggestion) => (
          <SuggestedPaymentRow
            key={suggestion.fromMemberId + suggestion.toMemberId}
            group={group}
            suggestion={suggestion}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
