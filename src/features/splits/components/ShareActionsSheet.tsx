import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { ActionSheet, ConfirmSheet, RowGroup } from '../../../components';
import type { SheetAction } from '../../../components';
import { useDisclosure } from '../../../hooks';
import {
  useRemindParticipants,
  useShareMutation,
} from '../hooks/useSplitMutations';
import { listShareActions } from '../shareActions';
import type { ShareAction } from '../shareActions';
import { getParticipantLabel } from '../shareLabels';
import type { Share, Split } from '../types';
import { NextReminderNotice } from './NextReminderNotice';
import { ShareRow } from './ShareRow';

const ACTION_BADGES: Record<
  ShareAction,
  Pick<SheetAction, 'color' | 'icon'>
> = {
  invite: { icon: Bell },
  remind: { icon: Bell },
  markPaid: { icon: Banknote },
  replace: { icon: UserPen },
  cancel: { icon: Ban, color: 'danger' },
  remove: { icon: Ban, color: 'danger' },
  repay: { icon: Undo2 },
  markRepaid: { icon: Banknote },
};

interface ShareActionsSheetProps {
  isVisible: boolean;
  split: Split;
  share: Share;
  onClose: () => void;
}

export function ShareActionsSheet({
  isVisible,
  split,
  share,
  onClose,
}: ShareActionsSheetProps) {
  const { t } = useTranslation('splits');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const confirmation = useDisclosure();
  const remindParticipants = useRemindParticipants(split.id);
  const cancelShare = useShareMutation('cancel');
  const markPaid = useShareMutation('mark-paid');
  const markRepaid = useShareMutation('mark-repaid');
  const [cashAction, setCashAction] = useState<'markPaid' | 'markRepaid'>(
    'markPaid'
  );

  function performAction(action: ShareAction): void {
    switch (action) {
      case 'invite':
      case 'remind':
        return remindParticipants.mutate({ shareId: share.id });
      case 'cancel':
      case 'remove':
        return cancelShare.mutate(share.id);
      case 'replace':
        return navigation.navigate('AddParticipant', {
          split,
          replacedShare: share,
        });
      case 'repay':
        return navigation.navigate('RepayShare', { split, share });
      case 'markPaid':
      case 'markRepaid':
        setCashAction(action);
        return confirmation.open();
    }
  }

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={split.title}
        actions={listShareActions(share).map((action) => ({
          ...ACTION_BADGES[action],
          label: t(`shareActions.${action}`),
          onSelect: () => performAction(action),
        }))}
        isDisabled={isOffline}
        onClose={onClose}
      >
        <RowGroup>
          <ShareRow share={share} currency={split.currency} />
        </RowGroup>
        <NextReminderNotice shares={[share]} />
      </ActionSheet>
      <ConfirmSheet
        isVisible={confirmation.isOpen}
        title={t(`${cashAction}.title`, { name: getParticipantLabel(share) })}
        message={t('cashRecordMessage')}
        confirmLabel={t(`${cashAction}.confirm`)}
        onConfirm={() =>
          (cashAction === 'markPaid' ? markPaid : markRepaid).mutate(share.id)
        }
        onClose={confirmation.close}
      />
    </>
  );
}
