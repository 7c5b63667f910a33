import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, RowGroup } from '../../../components';
import {
  useCancelShare,
  useRemindParticipants,
} from '../hooks/useSplitMutations';
import { isInviteUnsent } from '../shareLabels';
import type { Share, Split } from '../types';
import { NextReminderNotice } from './NextReminderNotice';
import { ShareRow } from './ShareRow';

interface ShareActionsSheetProps {
  isVisible: boolean;
  split: Split;
  share: Share;
  onClose: () => void;
}

/** What the owner can do about a requested share. */
export function ShareActionsSheet({
  isVisible,
  split,
  share,
  onClose,
}: ShareActionsSheetProps) {
  const { t } = useTranslation('splits');
  const remindParticipants = useRemindParticipants(split.id);
  const cancelShare = useCancelShare();

  function handleRemind(): void {
    remindParticipants.mutate({ shareId: share.id });
    onClose();
  }

  function handleCancel(): void {
    cancelShare.mutate(share.id);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={split.title}
      onClose={onClose}
      footer={
        <>
          {share.canRemind && (
            <Button
              label={t(
                isInviteUnsent(share) ? 'remind.invite' : 'remind.share'
              )}
              isLoading={remindParticipants.isPending}
              requiresConnection
              onPress={handleRemind}
            />
          )}
          <Button
            label={t('cancelShare.button')}
            variant="danger"
            isLoading={cancelShare.isPending}
            requiresConnection
            onPress={handleCancel}
          />
        </>
      }
    >
      <RowGroup>
        <ShareRow share={share} currency={split.currency} />
      </RowGroup>
      <NextReminderNotice shares={[share]} />
    </BottomSheet>
  );
}
