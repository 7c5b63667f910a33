import Big from 'big.js';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  DetailRow,
  IconBadge,
  LargeAmount,
  MoneyRow,
  Notice,
  Pill,
  RowGroup,
} from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import type { TimedApproval } from '../hooks/usePaymentApproval';
import { ApprovalCardRow } from './ApprovalCardRow';
import { ApprovalCountdown } from './ApprovalCountdown';
import { ApprovalWarning } from './ApprovalWarning';

interface ApprovalRequestProps {
  approval: TimedApproval;
}

export function ApprovalRequest({ approval }: ApprovalRequestProps) {
  const { t } = useTranslation('paymentApprovals');
  const { tw } = useTheme();
  const isCardCheck = Big(approval.localAmount).eq(0);
  const isForeignCurrency = approval.localCurrency !== HOME_CURRENCY;

  return (
    <>
      <View style={tw`grow items-center justify-center pb-1`}>
        <IconBadge icon={ShoppingBag} size={72} />
        <AppText variant="section" style={tw`mt-3 text-center`}>
          {approval.merchantDisplayName}
        </AppText>
        <LargeAmount
          amount={approval.localAmount}
          currency={approval.localCurrency}
        />
        {isCardCheck && <Pill label={t('cardCheck')} color="accent" />}
      </View>
      <ApprovalWarning approval={approval} />
      <RowGroup>
        <ApprovalCountdown approval={approval} />
        {isForeignCurrency && !isCardCheck && (
          <MoneyRow label={t('worth')} amount={approval.billingAmountAUD} />
        )}
        {/* A scammer's descriptor can start with a brand, which the display name would hide. */}
        {approval.merchantName !== approval.merchantDisplayName && (
          <DetailRow label={t('descriptor')} value={approval.merchantName} />
        )}
        <ApprovalCardRow last4={approval.cardLast4} />
      </RowGroup>
      <Notice message={t('scamWarning')} />
    </>
  );
}
