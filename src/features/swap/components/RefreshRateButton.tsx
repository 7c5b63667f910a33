import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import type { QuoteState } from '../hooks/useQuote';

interface RefreshRateButtonProps {
  quoteState: QuoteState;
}

/** Appears once the quote has expired or failed. */
export function RefreshRateButton({
  quoteState: { isExpired, isLoading, error, refresh },
}: RefreshRateButtonProps) {
  const { t } = useTranslation('swap');
  if (!isExpired && !error) {
    return null;
  }
  return (
    <Button
      label={t('refreshRate')}
      variant="secondary"
      icon={RefreshCw}
      isLoading={isLoading}
      requiresConnection
      onPress={refresh}
    />
  );
}
