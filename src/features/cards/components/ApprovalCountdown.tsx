import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, DetailRow, ProgressBar } from '../../../components';
import { useSecondsUntil } from '../../../hooks';
import { useTheme } from '../../../theme';
import { formatCountdown } from '../../../utils/dates';
import type { TimedApproval } from '../hooks/usePaymentApproval';

const WARNING_THRESHOLD_SECONDS = 60;

interface ApprovalCountdownProps {
  approval: TimedApproval;
}

export function ApprovalCountdown({ approval }: ApprovalCountdownProps) {
  const { t } = useTranslation('paymentApprovals');
  const { tw } = useTheme();
  const seconds = useSecondsUntil(approval.deadlineMs);
  const lifetimeSeconds =
    (Date.parse(approval.expiresAt) - Date.parse(approval.createdAt)) / 1000;
  const color = seconds > WARNING_THRESHOLD_SECONDS ? 'accent' : 'warning';

  return (
    <View style={tw`pb-3`}>
      <DetailRow
        label={t('timeLeft')}
        value={
          <AppText variant="paragraph" color={color} style={tw`tabular-nums`}>
            {formatCountdown(seconds)}
          </AppText>
        }
      />
      <ProgressBar fraction={seconds / lifetimeSeconds} color={color} />
    </View>
  );
}
