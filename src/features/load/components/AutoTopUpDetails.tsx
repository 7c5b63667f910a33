import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import {
  DetailRow,
  EmptyState,
  Footnote,
  MoneyRow,
  Notice,
  RowGroup,
} from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import { formatDollars } from '../../../utils/money';
import { describeFundingCard } from '../cardLabels';
import type { AutoTopUp } from '../hooks/useLowBalanceRule';

interface AutoTopUpDetailsProps {
  topUp: AutoTopUp;
  threshold: string;
}

export function AutoTopUpDetails({ topUp, threshold }: AutoTopUpDetailsProps) {
  const { t } = useTranslation('autoTopUp');
  const { pauseMessage, capMessage, isPending } = topUp;
  const isPaused = pauseMessage !== null;

  return (
    <>
      <EmptyState
        icon={isPaused ? Pause : RefreshCw}
        color={isPaused ? 'warning' : 'success'}
        title={t(isPaused ? 'paused' : 'on')}
        message={
          pauseMessage ??
          t('terms', {
            amount: formatDollars(topUp.amount),
            threshold: formatDollars(threshold),
          })
        }
      />
      {isPending && <Notice message={t('pending')} />}
      {!isPaused && !isPending && capMessage !== null && (
        <Notice color="warning" title={t('capped')} message={capMessage} />
      )}
      <RowGroup>
        {isPaused && (
          <MoneyRow label={t('rows.threshold')} amount={threshold} />
        )}
        {isPaused && (
          <MoneyRow label={t('rows.amount')} amount={topUp.amount} />
        )}
        <DetailRow
          label={t('rows.card')}
          value={describeFundingCard(topUp.fundingCard)}
        />
        <MoneyRow label={t('rows.dailyMax')} amount={topUp.dailyMax} />
        <MoneyRow label={t('rows.totalToday')} amount={topUp.totalToday} />
        <DetailRow
          label={t('rows.consentedAt')}
          value={formatDateTime(topUp.consentedAt)}
        />
      </RowGroup>
      <Footnote text={t('triggers')} />
    </>
  );
}
