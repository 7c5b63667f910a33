import { useTranslation } from 'react-i18next';
import {
  DetailRow,
  ErrorNotice,
  MoneyRow,
  RowGroup,
} from '../../../components';
import { formatRate } from '../../../utils/money';
import type { QuoteState } from '../hooks/useTimedQuote';
import { QuoteCountdown } from './QuoteCountdown';

interface QuoteSummaryProps {
  quoteState: QuoteState;
}

export function QuoteSummary({
  quoteState: { quote, isLoading, error },
}: QuoteSummaryProps) {
  const { t } = useTranslation(['swap', 'common']);
  if (error) {
    return <ErrorNotice error={error} />;
  }
  return (
    <RowGroup>
      {quote ? (
        <DetailRow
          label={t('rate')}
          value={formatRate(quote.rate, quote.fromCurrency, quote.toCurrency)}
        />
      ) : (
        <DetailRow
          label={t('rate')}
          value={t(isLoading ? 'rateLoading' : 'ratePlaceholder')}
          valueColor="text-muted"
        />
      )}
      <MoneyRow label={t('common:receipt.fee')} amount="0" />
      {quote && <QuoteCountdown quote={quote} />}
    </RowGroup>
  );
}
