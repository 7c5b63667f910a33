import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WalletCurrency } from '../../../api';
import { MoneyRow, RowGroup, Screen } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { MoneyActionButton } from '../../money-actions';
import type { MoneyAction } from '../../money-actions';
import { RefreshRateButton } from '../../swap';
import {
  NegativeBalanceNotice,
  TopUpButton,
  findWallet,
  useWallets,
} from '../../wallets';
import { usePaymentFunding } from '../hooks/usePaymentFunding';
import { FirstPaymentNotice } from './FirstPaymentNotice';
import { PaymentFundingRows } from './PaymentFundingRows';
import { PaymentHeadline } from './PaymentHeadline';

interface PaymentReviewProps extends PropsWithChildren {
  title: string;
  headerVariant?: 'close';
  avatar: ReactNode;
  headline: string;
  amount: string;
  currency: WalletCurrency;
  /** Shown below the amount. */
  notice?: ReactNode;
  isFirstPayment?: boolean;
  isOwnAccount?: boolean;
  action: MoneyAction;
  /** Defaults to "Confirm and pay", with the amount that leaves the user's wallet. */
  submitLabel?: string;
  onSubmit: (quoteId: string | undefined) => void;
}

/** The screen that confirms a payment from any wallet. `children` are its DetailRows. */
export function PaymentReview({
  title,
  headerVariant,
  notice,
  isFirstPayment = false,
  isOwnAccount,
  action,
  submitLabel,
  onSubmit,
  children,
  ...headlineProps
}: PaymentReviewProps) {
  const { t } = useTranslation(['send', 'common']);
  const { amount, currency } = headlineProps;
  const walletsQuery = useWallets();
  const funding = usePaymentFunding(amount, currency, action);
  const { sourceAmount, sourceCurrency, sourceShortfall, quoteState } = funding;
  const costText =
    sourceAmount !== undefined && funding.partialAmount === undefined
      ? formatMoney(sourceAmount, sourceCurrency)
      : formatMoney(amount, currency);

  return (
    <Screen
      title={title}
      headerVariant={headerVariant}
      query={walletsQuery}
      footer={
        <>
          {sourceShortfall !== undefined ? (
            <TopUpButton currency={sourceCurrency} amount={sourceShortfall} />
          ) : (
            !action.isLocked && <RefreshRateButton quoteState={quoteState} />
          )}
          <MoneyActionButton
            action={action}
            label={submitLabel ?? t('funding.submit', { amount: costText })}
            isDisabled={!funding.canPay}
            onPress={() => onSubmit(quoteState.quote?.id)}
          />
        </>
      }
    >
      <NegativeBalanceNotice
        wallet={findWallet(walletsQuery.data, HOME_CURRENCY)}
      />
      <PaymentHeadline {...headlineProps} />
      {notice}
      <PaymentFundingRows funding={funding} isDisabled={action.isLocked} />
      <RowGroup>
        {children}
        {!funding.needsQuote && (
          <MoneyRow label={t('common:receipt.fee')} amount="0" />
        )}
      </RowGroup>
      {isFirstPayment && <FirstPaymentNotice isOwnAccount={isOwnAccount} />}
    </Screen>
  );
}
