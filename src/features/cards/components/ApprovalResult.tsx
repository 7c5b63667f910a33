import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import {
  DetailRow,
  MoneyRow,
  RowGroup,
  StatusMessage,
} from '../../../components';
import { useAnnouncement, useHaptic } from '../../../hooks';
import type { Haptic } from '../../../services';
import type { TimedApproval } from '../hooks/usePaymentApproval';
import { ApprovalCardRow } from './ApprovalCardRow';
import { SecureCardNotice } from './SecureCardNotice';

const RESULT_BADGES = {
  sending: { icon: Hourglass, color: 'accent' },
  delivered: { icon: Check, color: 'success' },
  failed: { icon: CircleAlert, color: 'danger' },
  unconfirmed: { icon: CloudOff, color: 'warning' },
  rejected: { icon: X, color: 'danger' },
  expired: { icon: TimerOff, color: 'warning' },
} as const;

const RESULT_HAPTICS: Partial<Record<keyof typeof RESULT_BADGES, Haptic>> = {
  delivered: 'success',
  failed: 'decline',
  rejected: 'decline',
};

interface ApprovalResultProps {
  approval: TimedApproval;
  /** Whether `approval` predates a request to approve it that got no response. */
  isUnconfirmed: boolean;
}

function getResult({
  state,
  deliveryState,
}: TimedApproval): keyof typeof RESULT_BADGES {
  if (state === 'approved') {
    return deliveryState ?? 'sending';
  }
  // A rejection needs no delivery, because the issuer fails a payment that gets no decision.
  return state === 'rejected' ? 'rejected' : 'expired';
}

export function ApprovalResult({
  approval,
  isUnconfirmed,
}: ApprovalResultProps) {
  const { t } = useTranslation('paymentApprovals');
  const result = isUnconfirmed ? 'unconfirmed' : getResult(approval);
  const title = t(`results.${result}.title`);
  useAnnouncement(title);
  useHaptic(RESULT_HAPTICS[result]);

  return (
    <>
      <StatusMessage
        {...RESULT_BADGES[result]}
        title={title}
        message={t(`results.${result}.message`)}
      />
      {(result === 'rejected' || result === 'expired') && (
        <SecureCardNotice cardId={approval.cardId} />
      )}
      <RowGroup>
        <DetailRow label={t('merchant')} value={approval.merchantDisplayName} />
        <MoneyRow
          label={t('amount')}
          amount={approval.localAmount}
          currency={approval.localCurrency}
        />
        <ApprovalCardRow last4={approval.cardLast4} />
      </RowGroup>
    </>
  );
}
