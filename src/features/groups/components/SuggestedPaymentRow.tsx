import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { ActionSheet, ListRow, MoneyText } from '../../../components';
import { useDisclosure } from '../../../hooks';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { getPaymentRole } from '../balances';
import { useSuggestionActions } from '../hooks/useSuggestionActions';
import { getShortLabel } from '../memberLabels';
import type { Group, SuggestedPayment } from '../types';
import { MemberAvatar } from './MemberAvatar';

interface SuggestedPaymentRowProps {
  group: Group;
  suggestion: SuggestedPayment;
}

export function SuggestedPaymentRow({
  group,
  suggestion,
}: SuggestedPaymentRowProps) {
  const { t } = useTranslation('groups');
  const isOffline = useIsOffline();
  const sheet = useDisclosure();
  const actions = useSuggestionActions(group, suggestion);
  const { fromMemberId, toMemberId, amountAUD } = suggestion;
  const role = getPaymentRole(group, fromMemberId, toMemberId);
  const title = t(`settleUp.suggestionTitles.${role}`, {
    sender: getShortLabel(group, fromMemberId),
    recipient: getShortLabel(group, toMemberId),
  });

  return (
    <>
      <ListRow
        title={title}
        subtitle={isOffline ? undefined : actions[0]?.label}
        subtitleColor="accent"
        leading={<MemberAvatar group={group} memberId={fromMemberId} />}
        trailing={<MoneyText amount={amountAUD} currency={HOME_CURRENCY} />}
        onPress={isOffline ? undefined : sheet.open}
      />
      <ActionSheet
        isVisible={sheet.isOpen}
        title={title}
        actions={actions}
        isDisabled={isOffline}
        onClose={sheet.close}
      />
    </>
  );
}
