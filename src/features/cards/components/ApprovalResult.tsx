import Check from 'lucide-react-native/icons/check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import {
  DetailRow,
  MoneyRow,
  RowGroup,
  StatusMessage,
} from '../../../components';
import { useAnnouncement } from '../../../hooks';
import type { TimedApproval } from '../hooks/usePaymentApproval';
import { ApprovalCardRow } from './ApprovalCardRow';
import { SecureCardNotice } from './SecureCardNotice';

const RESULT_BADGES = {
  approved: { icon: Check, color: 'success' },
  rejected: { icon: X, color: 'danger' },
  expired: { icon: TimerOff, color: 'warning' },
} as const;

interface ApprovalResultProps {
  approval: TimedApproval;
  result: keyof typeof RESULT_BADGES;
}

export function ApprovalResult({ approval, result }: ApprovalResultProps) {
  const { t } = useTranslation('paymentApprovals');
  const title = t(`results.${result}.title`);
  useAnnouncement(title);

  return (
    <>
      <StatusMessage
        {...RESULT_BADGES[result]}
        title={title}
        message={t(`results.${result}.message`)}
      />
      {result !== 'approved' && <SecureCardNotice cardId={approval.cardId} />}
      <RowGroup>
        <DetailRow label={t('merchant')} value={approval.merchantName} />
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
