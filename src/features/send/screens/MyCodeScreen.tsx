import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WalletCurrency } from '../../../api';
import {
  Button,
  Screen,
  StatusMessage,
  useCopyText,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMobile } from '../../../utils/mobileNumbers';
import { getTypingError, parseAmount } from '../../../utils/parseAmount';
import { useCurrentUser } from '../../account';
import { WalletAmountPanel } from '../../wallets';
import { PaymentCodePanel } from '../components/PaymentCodePanel';
import { buildPaymentLink } from '../paymentCode';

export function MyCodeScreen({ navigation }: StackScreenProps<'MyCode'>) {
  const { t } = useTranslation('paymentCodes');
  const { legalName, mobile, isMobileConfirmed } = useCurrentUser();
  const { server } = useServices();
  const copyText = useCopyText();
  const [currency, setCurrency] = useState<WalletCurrency>(HOME_CURRENCY);
  const [amountText, setAmountText] = useState('');

  if (!isMobileConfirmed) {
    return (
      <Screen
        title={t('myCode.title')}
        footer={
          <Button
            label={t('unconfirmed.action')}
            requiresConnection
            onPress={() => navigation.navigate('ConfirmMobile')}
          />
        }
      >
        <StatusMessage
          icon={QrCode}
          title={t('unconfirmed.title')}
          message={t('unconfirmed.message', { mobile: formatMobile(mobile) })}
        />
      </Screen>
    );
  }

  const parsedAmount = parseAmount(amountText, currency);
  const typingError = getTypingError(parsedAmount);
  const request = { mobile, currency, amount: parsedAmount.amount };
  return (
    <Screen
      title={t('myCode.title')}
      footer={
        <Button
          label={t('myCode.copy')}
          icon={Copy}
          isDisabled={typingError !== undefined}
          onPress={() => copyText(buildPaymentLink(request, server.apiUrl))}
        />
      }
    >
      <PaymentCodePanel name={legalName} request={request} />
      {/* The balance is hidden, because the payer sees this screen. */}
      <WalletAmountPanel
        label={t('myCode.amount')}
        currency={currency}
        amountText={amountText}
        error={typingError}
        showsBalance={false}
        onAmountTextChange={setAmountText}
        onCurrencyChange={setCurrency}
      />
    </Screen>
  );
}
