import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, BrandPanel, QrCode } from '../../../components';
import { useTheme } from '../../../theme';
import { formatMobile } from '../../../utils/mobileNumbers';
import { formatMoney } from '../../../utils/money';
import { buildPaymentCode } from '../paymentCode';
import type { PaymentRequest } from '../paymentCode';

interface PaymentCodePanelProps {
  name: string;
  request: PaymentRequest;
}

export function PaymentCodePanel({ name, request }: PaymentCodePanelProps) {
  const { t } = useTranslation('paymentCodes');
  const { tw } = useTheme();
  const { mobile, amount, currency } = request;
  return (
    <BrandPanel style={tw`gap-4`}>
      <View>
        <AppText variant="title" style={tw`text-center text-xl`}>
          {name}
        </AppText>
        <AppText variant="caption" style={tw`text-center`}>
          {formatMobile(mobile)}
        </AppText>
      </View>
      <QrCode value={buildPaymentCode(request)} label={t('myCode.label')} />
      <View style={tw`self-center rounded-2xl bg-black/35 px-3.5 py-1.5`}>
        <AppText variant="label" style={tw`text-center`}>
          {amount && currency
            ? t('myCode.fixedAmount', { amount: formatMoney(amount, currency) })
            : t('myCode.anyAmount')}
        </AppText>
      </View>
    </BrandPanel>
  );
}
