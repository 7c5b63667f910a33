import { isToday } from 'date-fns/isToday';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatRelativeDay, formatTime } from '../../../utils/dates';
import { formatSignedMoney } from '../../../utils/money';
import { getTransactionSubtitle } from '../transactionLabels';
import type { ColoredLabel } from '../transactionLabels';
import type { Transaction } from '../types';

interface TransactionRowSubtitleProps {
  transaction: Transaction;
  showsDay: boolean;
}

function formatDay(timestamp: string): string {
  const day = formatRelativeDay(timestamp);
  return isToday(timestamp) ? `${day}, ${formatTime(timestamp)}` : day;
}

/** A note replaces the location and the cash back. A row with nothing else to say has its time. */
export function TransactionRowSubtitle({
  transaction,
  showsDay,
}: TransactionRowSubtitleProps) {
  const { t } = useTranslation('transactions');
  const { cashback, createdAt, isCash, note } = transaction;
  const subtitle = getTransactionSubtitle(transaction);
  const location = isCash
    ? transaction.merchantDisplayName
    : transaction.merchantCity;
  const timeText = showsDay ? formatDay(createdAt) : formatTime(createdAt);

  const segments: ColoredLabel[] = subtitle ? [subtitle] : [];
  if (note !== null || isCash || !subtitle) {
    const label = note?.replace(/\s+/g, ' ') ?? location ?? timeText;
    segments.push({ label, color: 'text-muted' });
  }
  if (note === null && cashback !== null && cashback.state !== 'reversed') {
    const amount = formatSignedMoney(cashback.amountAUD, HOME_CURRENCY);
    segments.push({ label: t('cashbackEarned', { amount }), color: 'success' });
  }

  return (
    <AppText variant="caption" color="text-muted" numberOfLines={2}>
      {segments.map(({ label, color }, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          <AppText variant="caption" color={color}>
            {label}
          </AppText>
        </Fragment>
      ))}
    </AppText>
  );
}
