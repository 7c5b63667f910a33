import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useRemindParticipants } from '../hooks/useSplitMutations';
import { getParticipantLabel } from '../shareLabels';
import type { Split } from '../types';
import { NextReminderNotice } from './NextReminderNotice';

interface RemindAllButtonProps {
  split: Split;
}

export function RemindAllButton({ split }: RemindAllButtonProps) {
  const { t } = useTranslation('splits');
  const remindParticipants = useRemindParticipants(split.id);
  const dueShares = split.shares.filter((share) => share.canRemind);
  const [firstDueShare] = dueShares;

  if (firstDueShare === undefined) {
    return <NextReminderNotice shares={split.shares} />;
  }
  return (
    <Button
      label={
        dueShares.length === 1
          ? t('remind.one', { name: getParticipantLabel(firstDueShare) })
          : t('remind.many', { personCount: dueShares.length })
      }
      isLoading={remindParticipants.isPending}
      requiresConnection
      onPress={() => remindParticipants.mutate({})}
    />
  );
}
