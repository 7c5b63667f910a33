import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import type { ExpiringQuote, QuoteState } from '../hooks/useTimedQuote';

interface RefreshRateButtonProps {
  quoteState: QuoteState<ExpiringQuote>;
  label?: string;
}

/** Appears once the quote has expired or failed. */
export function RefreshRateButton({
  quoteState: { isExpired, isLoading, error, refresh },
  label,
}: RefreshRateButtonProps) {
  const { t } = useTranslation('swap');
  if (!isExpired && !error) {
    return null;
  }
  return (
    <Button
      label={label ?? t('refreshRate')}
      variant="secondary"
      icon={RefreshCw}
      isLoading={isLoading}
      requiresConnection
      onPress={refresh}
    />
  );
}
