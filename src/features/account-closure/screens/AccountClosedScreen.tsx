import Big from 'big.js';
import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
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
import { useEnrolmentStore } from '../../biometrics';
import { PayoutPanel } from '../components/PayoutPanel';

interface AccountClosedScreenProps {
  closure: Schemas['AccountClosure'];
  onDone: () => void;
}

export function AccountClosedScreen({
  closure,
  onDone,
}: AccountClosedScreenProps) {
  const { t } = useTranslation(['accountClosure', 'common']);
  const { deleteEnrolment } = useEnrolmentStore();
  useAnnouncement(t('outcome.title'));

  function handleDone(): void {
    // Sign in would otherwise offer biometrics for the closed account.
    deleteEnrolment().finally(onDone);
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
