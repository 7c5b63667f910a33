import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Share from 'lucide-react-native/icons/share';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../components';
import { useToast } from '../../../hooks';
import { canPayFromWallet } from '../balances';
import type { Group, SuggestedPayment } from '../types';
import { useRemindMember } from './useGroupMutations';
import { useShareGuestLink } from './useShareGuestLink';

/** Returns what the user can do about `suggestion`, with the main action first. */
export function useSuggestionActions(
  group: Group,
  suggestion: SuggestedPayment
): SheetAction[] {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const { fromMemberId } = suggestion;
  const { mutateAsync: remindSender } = useRemindMember(fromMemberId);
  const { mutate: shareLink } = useShareGuestLink(group, fromMemberId);
  const sender = group.members.find(({ id }) => id === fromMemberId);
  const isMine = fromMemberId === group.myMemberId;

  const actions: SheetAction[] = [];
  if (canPayFromWallet(group, suggestion)) {
    actions.push({
      label: t('settleUp.fromAnyWallet'),
      icon: Wallet,
      onSelect: () => navigation.navigate('PayMember', { group, suggestion }),
    });
  } else if (sender?.state === 'guest') {
    actions.push({
      label: t('guestLink.share'),
      icon: Share,
      onSelect: shareLink,
    });
  } else if (!isMine && sender?.nextReminderAt === null) {
    actions.push({
      label: t('settleUp.remind'),
      icon: Bell,
      onSelect: () =>
        remindSender().then(
          () => showToast(t('settleUp.reminded')),
          showErrorToast
        ),
    });
  }
  actions.push({
    label: t(isMine ? 'settleUp.paidAnotherWay' : 'settleUp.markPaid'),
    icon: HandCoins,
    onSelect: () => navigation.navigate('RecordPayment', { group, suggestion }),
  });
  return actions;
}
