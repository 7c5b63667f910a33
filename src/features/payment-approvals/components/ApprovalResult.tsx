import Check from 'lucide-react-native/icons/check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  DetailRow,
  IconBadge,
  MoneyRow,
  RowGroup,
} from '../../../components';
import { useAnnouncement } from '../../../hooks';
import { tw } from '../../../theme';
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
      <View style={tw`items-center gap-1.5 pb-4`}>
        <IconBadge {...RESULT_BADGES[result]} size={88} />
        <AppText role="heading" variant="title" style={tw`mt-3 text-center`}>
          {title}
        </AppText>
        <AppText variant="paragraph" color="text-muted" style={tw`text-center`}>
          {t(`results.${result}.message`)}
        </AppText>
      </View>
      <RowGroup>
        <DetailRow label={t('merchant')} value={approval.merchantName} />
        <MoneyRow
          label={t('amount')}
          amount={approval.localAmount}
          currency={approval.localCurrency}
        />
        <ApprovalCardRow last4={approval.cardLast4} />
      </RowGroup>
      {result !== 'approved' && <SecureCardNotice cardId={approval.cardId} />}
    </>
  );
}
