import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import {
  BottomSheet,
  IconBadge,
  ListRow,
  MoneyText,
  RowGroup,
} from '../../../components';
import { useDisclosure } from '../../../hooks';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { useSuggestionActions } from '../hooks/useSuggestionActions';
import type { SuggestionAction } from '../hooks/useSuggestionActions';
import { getPaymentRole, getShortLabel } from '../memberLabels';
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
  const selectedAction = useRef<SuggestionAction>(null);
  const { fromMemberId, toMemberId, amountAUD } = suggestion;
  const role = getPaymentRole(group, fromMemberId, toMemberId);
  const title = t(`settleUp.suggestionTitles.${role}`, {
    sender: getShortLabel(group, fromMemberId),
    recipient: getShortLabel(group, toMemberId),
  });

  function handleSelect(action: SuggestionAction): void {
    selectedAction.current = action;
    sheet.close();
  }

  // iOS cannot present the share sheet until this one is gone.
  function handleHidden(): void {
    selectedAction.current?.onSelect();
    selectedAction.current = null;
  }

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
      <BottomSheet
        isVisible={sheet.isOpen}
        title={title}
        onClose={sheet.close}
        onHidden={handleHidden}
      >
        <RowGroup>
          {actions.map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              leading={<IconBadge icon={action.icon} />}
              onPress={() => handleSelect(action)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
