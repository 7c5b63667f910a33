import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import {
  ConfirmSheet,
  Footnote,
  IconBadge,
  ListRow,
  RowGroup,
} from '../../../components';
import { useDisclosure, useToast } from '../../../hooks';
import { getDebtStatus } from '../../../utils/debts';
import { formatAbsoluteAUD } from '../balances';
import { useRemoveMember } from '../hooks/useGroupMutations';
import type { Member } from '../types';

interface RemoveMemberRowProps {
  member: Member;
  /** `leave` if `member` is the user. */
  action: 'leave' | 'remove';
  onRemoved: () => void;
}

export function RemoveMemberRow({
  member,
  action,
  onRemoved,
}: RemoveMemberRowProps) {
  const { t } = useTranslation('groups');
  const isOffline = useIsOffline();
  const { showErrorToast } = useToast();
  const confirmation = useDisclosure();
  const removal = useRemoveMember(member.id);
  const hasBalance = getDebtStatus(member.balanceAUD) !== 'settled';

  return (
    <>
      <RowGroup>
        <ListRow
          title={t(`members.${action}`)}
          titleColor="danger"
          leading={<IconBadge icon={UserMinus} color="danger" />}
          trailing={null}
          isDisabled={hasBalance || isOffline || removal.isPending}
          onPress={confirmation.open}
        />
      </RowGroup>
      {hasBalance && (
        <Footnote
          text={t('members.unsettled', {
            amount: formatAbsoluteAUD(member.balanceAUD),
          })}
        />
      )}
      <ConfirmSheet
        isVisible={confirmation.isOpen}
        title={t(`members.${action}Title`, { name: member.name })}
        message={t(`members.${action}Message`)}
        confirmLabel={t(`members.${action}Confirm`)}
        isDestructive
        onConfirm={() => removal.mutateAsync().then(onRemoved, showErrorToast)}
        onClose={confirmation.close}
      />
    </>
  );
}
