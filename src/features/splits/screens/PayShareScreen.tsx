import { useTranslation } from 'react-i18next';
import {
  Avatar,
  DetailRow,
  MoneyRow,
  RowGroup,
  Screen,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { tw } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { MoneyActionButton } from '../../money-actions';
import { PairRateAgeCaption } from '../../rates';
import { FirstPaymentNotice, PaymentHeadline } from '../../send';
import { QuoteSummary, RefreshRateButton } from '../../swap';
import {
  NegativeBalanceNotice,
  TopUpButton,
  findWallet,
  isOverdrawn,
  useWallets,
} from '../../wallets';
import { SourceWalletRow } from '../components/SourceWalletRow';
import { usePayShareAction } from '../hooks/usePayShareAction';
import { useShareFunding } from '../hooks/useShareFunding';

export function PayShareScreen({
  navigation,
  route,
}: StackScreenProps<'PayShare'>) {
  const { t } = useTranslation(['splits', 'common']);
  const { split, share } = route.params;
  const walletsQuery = useWallets();
  const payAction = usePayShareAction(route.params, (sharePayment) =>
    navigation.replace('ShareReceipt', { sharePayment })
  );
  const funding = useShareFunding(share.amount, split.currency, payAction);

  const { sourceCurrency, cost, quoteState, isAboveBalance } = funding;
  const homeWallet = findWallet(walletsQuery.data, HOME_CURRENCY);
  const isInsufficient = isAboveBalance && !payAction.isLocked;
  const canPay =
    cost !== undefined &&
    !isAboveBalance &&
    !quoteState.isExpired &&
    !(homeWallet && isOverdrawn(homeWallet));

  return (
    <Screen
      title={t('pay.title')}
      headerVariant="close"
      query={walletsQuery}
      footer={
        <>
          {!payAction.isLocked && !isInsufficient && (
            <RefreshRateButton quoteState={quoteState} />
          )}
          {isInsufficient && <TopUpButton currency={sourceCurrency} />}
          <MoneyActionButton
            action={payAction}
            label={
              cost === undefined
                ? t('common:actions.confirm')
                : t('pay.confirm', {
                    amount: formatMoney(cost, sourceCurrency),
                  })
            }
            isDisabled={!canPay}
            onPress={() => payAction.submit({ quoteId: quoteState.quote?.id })}
          />
        </>
      }
    >
      <NegativeBalanceNotice wallet={homeWallet} />
      <PaymentHeadline
        avatar={<Avatar name={split.ownerName} size={64} />}
        headline={t('pay.headline', { name: split.ownerName })}
        amount={share.amount}
        currency={split.currency}
      />
      <SourceWalletRow
        currency={sourceCurrency}
        balance={funding.balance}
        isInsufficient={isInsufficient}
        isDisabled={payAction.isLocked}
        onCurrencyChange={(currency) => {
          funding.selectSourceCurrency(currency);
          payAction.clearError();
        }}
      />
      {funding.needsQuote && <QuoteSummary quoteState={quoteState} />}
      {quoteState.quote && (
        <PairRateAgeCaption pair={quoteState.quote} style={tw`px-4`} />
      )}
      <RowGroup>
        <DetailRow label={t('pay.purpose')} value={split.title} />
        {!funding.needsQuote && (
          <MoneyRow label={t('common:receipt.fee')} amount="0" />
        )}
      </RowGroup>
      {!split.hasPaidOwner && <FirstPaymentNotice />}
    </Screen>
  );
}
