import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WalletCurrency } from '../../../api';
import {
  Button,
  Notice,
  QueryContent,
  RowGroup,
  Screen,
  Skeleton,
  TextField,
} from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import {
  NegativeBalanceNotice,
  TopUpButton,
  WalletAmountPanel,
  findWallet,
  useWallets,
} from '../../wallets';
import { findInvalidCharacter } from '../bankReference';
import { useSendAmount } from '../hooks/useSendAmount';
import { useSendLimits } from '../hooks/useSendLimits';
import type { Payee } from '../payeeSelectors';
import { DailyCapPanel } from './DailyCapPanel';
import { PayeeRow } from './PayeeRow';

interface SendAmountFormProps {
  payee: Payee;
  initialCurrency?: WalletCurrency;
  /** The amount that a payment code asks for. It fixes the currency. */
  initialAmount?: string;
}

export function SendAmountForm({
  payee,
  initialCurrency = HOME_CURRENCY,
  initialAmount = '',
}: SendAmountFormProps) {
  const { t } = useTranslation('send');
  const { tw } = useTheme();
  const navigation = useNavigation();
  const walletsQuery = useWallets();
  const limitsQuery = useSendLimits();
  const isBank = payee.kind === 'bank';
  const [currency, setCurrency] = useState(
    isBank ? HOME_CURRENCY : initialCurrency
  );
  const [amountText, setAmountText] = useState(initialAmount);
  const [referenceText, setReferenceText] = useState('');
  const { amount, error, shortfall, sourceCurrency } = useSendAmount(
    amountText,
    currency
  );

  const limits = limitsQuery.data;
  const hasFixedCurrency = isBank || initialAmount !== '';
  const invalidCharacter = isBank
    ? findInvalidCharacter(referenceText, limits)
    : undefined;
  const canReview =
    amount !== undefined &&
    invalidCharacter === undefined &&
    !limits?.isAUDNegative;
  const maxReferenceLength = isBank
    ? limits?.maxBankReferenceLength
    : limits?.maxReferenceLength;

  function handleReview(): void {
    if (canReview) {
      const reference = referenceText.trim();
      navigation.navigate('SendReview', { payee, currency, amount, reference });
    }
  }

  return (
    <Screen
      title={t('title')}
      query={walletsQuery}
      footer={
        <>
          {shortfall !== undefined && (
            <TopUpButton currency={currency} amount={shortfall} />
          )}
          <Button
            label={t('amount.submit')}
            isDisabled={!canReview}
            requiresConnection
            onPress={handleReview}
          />
        </>
      }
    >
      <NegativeBalanceNotice
        wallet={findWallet(walletsQuery.data, HOME_CURRENCY)}
      />
      <RowGroup>
        <PayeeRow payee={payee} />
      </RowGroup>
      <WalletAmountPanel
        label={t('amount.label')}
        currency={currency}
        amountText={amountText}
        error={error}
        autoFocus={initialAmount === ''}
        onAmountTextChange={setAmountText}
        onCurrencyChange={hasFixedCurrency ? undefined : setCurrency}
      />
      {shortfall !== undefined && sourceCurrency !== undefined && (
        <Notice
          message={t('amount.shortfallSwap', {
            amount: formatMoney(shortfall, currency),
            sourceCurrency,
          })}
        />
      )}
      <TextField
        label={t('amount.reference')}
        hint={
          isBank && maxReferenceLength
            ? t('amount.bankReferenceHint', { maxLength: maxReferenceLength })
            : t('amount.referenceHint')
        }
        error={
          invalidCharacter &&
          t('amount.invalidCharacter', { character: invalidCharacter })
        }
        value={referenceText}
        // On iOS this keyboard also types straight quotes, which banks carry.
        keyboardType={isBank ? 'ascii-capable' : 'default'}
        maxLength={maxReferenceLength}
        returnKeyType="next"
        onChangeText={setReferenceText}
        onSubmitEditing={handleReview}
      />
      <QueryContent
        query={limitsQuery}
        skeleton={<Skeleton style={tw`h-24`} />}
      >
        {(loadedLimits) => (
          <DailyCapPanel limits={loadedLimits} currency={currency} />
        )}
      </QueryContent>
    </Screen>
  );
}
