import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import {
  CurrencyFlag,
  ListRow,
  MoneyRow,
  MoneyText,
  RowGroup,
} from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney, formatRate } from '../../../utils/money';
import { QuoteCountdown } from '../../swap';
import type { TimedQuote } from '../../swap';

interface WithdrawalLinesProps {
  quote: TimedQuote<Schemas['WithdrawalQuote']>;
}

/** The amounts that add up to the quote's total, and the time left on its rates. */
export function WithdrawalLines({ quote }: WithdrawalLinesProps) {
  const { t } = useTranslation(['withdraw', 'common']);
  const paidLines = quote.lines.filter(({ amount }) => Big(amount).gt(0));
  return (
    <RowGroup>
      {paidLines.map(({ currency, amount, amountAUD, rate }) => (
        <ListRow
          key={currency}
          title={formatMoney(amount, currency)}
          subtitle={
            rate === null
              ? currency
              : formatRate(Big(1).div(rate), HOME_CURRENCY, currency)
          }
          leading={<CurrencyFlag currency={currency} />}
          trailing={<MoneyText amount={amountAUD} currency={HOME_CURRENCY} />}
        />
      ))}
      {Big(quote.debtAUD).gt(0) && (
        <MoneyRow label={t('review.debt')} amount={Big(quote.debtAUD).neg()} />
      )}
      <MoneyRow label={t('common:receipt.fee')} amount="0" />
      <QuoteCountdown quote={quote} />
    </RowGroup>
  );
}
