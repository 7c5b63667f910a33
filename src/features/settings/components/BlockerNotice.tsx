import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { Notice } from '../../../components';
import { ResetRestrictionNotice, SuspensionNotice } from '../../account';

interface BlockerNoticeProps {
  blocker: Schemas['ClosureBlocker'];
}

/** One reason that the account cannot close yet, with the way to fix or follow it. */
export function BlockerNotice({ blocker }: BlockerNoticeProps) {
  const { t } = useTranslation('accountClosure');
  const navigation = useNavigation();
  if (blocker.code === 'account_suspended') {
    return <SuspensionNotice />;
  }
  if (blocker.code === 'recent_password_reset') {
    return <ResetRestrictionNotice restrictedAction="closure" />;
  }

  const action =
    blocker.code === 'negative_balance'
      ? {
          label: t('blockers.load'),
          onPress: () => navigation.navigate('Load'),
        }
      : {
          label: t('blockers.seeTransactions'),
          onPress: () => navigation.navigate('Transactions'),
        };
  return <Notice color="warning" message={blocker.message} action={action} />;
}
