import Big from 'big.js';
import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthentication } from '../../../api';
import type { Schemas } from '../../../api';
import {
  BrandHeader,
  Button,
  IconBadge,
  ListRow,
  RowGroup,
  Screen,
  StatusMessage,
} from '../../../components';
import { useAnnouncement } from '../../../hooks';
import { useDeleteDeviceSecrets } from '../../auth';
import { useDiscardUserExpenses } from '../../groups';
import { PayoutReviewNotice } from '../../send';
import { PayoutPanel } from '../components/PayoutPanel';

interface AccountClosedScreenProps {
  closure: Schemas['AccountClosure'];
  userId: string;
  onDone: () => void;
}

export function AccountClosedScreen({
  closure,
  userId,
  onDone,
}: AccountClosedScreenProps) {
  const { t } = useTranslation(['accountClosure', 'common']);
  const { clearSessionEndReason } = useAuthentication();
  useAnnouncement(t('outcome.title'));

  // If the closure's response was lost, the keychain still contains the account's secrets.
  const deleteDeviceSecrets = useEffectEvent(useDeleteDeviceSecrets());
  const discardExpenses = useEffectEvent(useDiscardUserExpenses());
  useEffect(() => {
    deleteDeviceSecrets(userId);
    discardExpenses(userId);
  }, [userId]);

  function handleDone(): void {
    clearSessionEndReason();
    onDone();
  }

  return (
    <Screen
      header={<BrandHeader />}
      footer={<Button label={t('common:actions.done')} onPress={handleDone} />}
    >
      <StatusMessage
        icon={Check}
        color="success"
        title={t('outcome.title')}
        message={t('outcome.message')}
      />
      {Big(closure.payoutAUD).gt(0) && (
        <PayoutPanel
          label={t(`outcome.payout.${closure.state}`)}
          amount={closure.payoutAUD}
        />
      )}
      {closure.reviewReason && (
        <PayoutReviewNotice reason={closure.reviewReason} />
      )}
      <RowGroup>
        <ListRow
          title={t('outcome.email')}
          subtitle={t('outcome.emailDetail')}
          leading={<IconBadge icon={Mail} />}
        />
      </RowGroup>
    </Screen>
  );
}
