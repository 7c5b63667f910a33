import Big from 'big.js';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import {
  ErrorNotice,
  IconBadge,
  QueryContent,
  RowGroup,
  Screen,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import {
  MoneyActionButton,
  closeSteps,
  useCloseEarlierSteps,
} from '../../money-actions';
import { RefreshRateButton } from '../../swap';
import { FirstPaymentNotice } from '../components/FirstPaymentNotice';
import { PaymentHeadline } from '../components/PaymentHeadline';
import { PayoutReviewNotice } from '../components/PayoutReviewNotice';
import { RemainderNotices } from '../components/RemainderNotices';
import { WithdrawalAccountRows } from '../components/WithdrawalAccountRows';
import { WithdrawalLines } from '../components/WithdrawalLines';
import { useWithdrawal } from '../hooks/useWithdrawal';

const EARLIER_STEPS = ['Withdraw'] as const;

export function WithdrawReviewScreen({
  navigation,
  route,
}: StackScreenProps<'WithdrawReview'>) {
  const { t } = useTranslation('withdraw');
  const { selection, payee } = route.params;
  const { action, quoteState } = useWithdrawal(selection, (withdrawal) => {
    navigation.dispatch(closeSteps(EARLIER_STEPS));
    navigation.replace('WithdrawReceipt', { withdrawal });
  });
  useCloseEarlierSteps(action, EARLIER_STEPS);
  const { quote, error, isExpired, refresh } = quoteState;
  const isPayable = quote !== undefined && Big(quote.amount).gt(0);

  return (
    <Screen
      title={t('review.title')}
      footer={
        isPayable && (
          <>
            <ErrorNotice error={error} />
            {!action.isLocked && (
              <RefreshRateButton
                quoteState={quoteState}
                label={t('review.refresh')}
              />
            )}
            <MoneyActionButton
              action={action}
              label={t('review.submit', {
                amount: formatMoney(quote.amount, HOME_CURRENCY),
              })}
              isDisabled={isExpired}
              onPress={() =>
                action.submit({
                  payeeId: payee.id,
                  amount: quote.amount,
                  quoteIds: quote.quoteIds,
                })
              }
            />
          </>
        )
      }
    >
      <QueryContent query={{ data: quote, error, refetch: refresh }}>
        {(loadedQuote) => (
          <>
            <PaymentHeadline
              avatar={<IconBadge icon={Landmark} size={64} />}
              headline={t(
                isPayable ? 'review.headline' : 'review.nothingToday'
              )}
              amount={loadedQuote.amount}
              currency={HOME_CURRENCY}
            />
            <RemainderNotices quote={loadedQuote} />
            {loadedQuote.reviewReason && (
              <PayoutReviewNotice reason={loadedQuote.reviewReason} />
            )}
            {isPayable && (
              <>
                <RowGroup>
                  <WithdrawalAccountRows
                    arrivesOn={loadedQuote.arrivesOn}
                    accountName={payee.name}
                    bsb={payee.bsb ?? ''}
                    accountNumber={payee.accountNumber ?? ''}
                  />
                </RowGroup>
                <WithdrawalLines quote={loadedQuote} />
                {payee.isNew && <FirstPaymentNotice isOwnAccount />}
              </>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
