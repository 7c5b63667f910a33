import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { Notice } from '../../../components';
import { formatTime } from '../../../utils/dates';
import { formatDollars, formatMoney } from '../../../utils/money';

type Line = Schemas['WithdrawalLine'];
type Reason = NonNullable<Line['remainderReason']> | 'held';

const REASON_COLORS: Record<Reason, 'accent' | 'warning'> = {
  send_cap: 'warning',
  swap_cap: 'warning',
  rate_unavailable: 'warning',
  below_one_cent: 'accent',
  held: 'accent',
};

function getRemainder(line: Line, reason: Reason): string {
  if (reason === 'held') {
    return line.heldAmount;
  }
  return line.remainderReason === reason ? line.remainder : '0';
}

interface RemainderNoticesProps {
  quote: Schemas['WithdrawalQuote'];
}

/** One notice for each reason that money stays in the chosen wallets. */
export function RemainderNotices({ quote }: RemainderNoticesProps) {
  const { t } = useTranslation('withdraw', { keyPrefix: 'remainders' });

  return (Object.keys(REASON_COLORS) as Reason[]).map((reason) => {
    const amounts = quote.lines
      .filter((line) => Big(getRemainder(line, reason)).gt(0))
      .map((line) => formatMoney(getRemainder(line, reason), line.currency))
      .join(' + ');
    return (
      amounts !== '' && (
        <Notice
          key={reason}
          color={REASON_COLORS[reason]}
          title={t(`${reason}.title`, { amounts })}
          message={t(`${reason}.message`, {
            cap: formatDollars(quote.dailyCapAUD),
            time: formatTime(quote.capResetsAt),
          })}
        />
      )
    );
  });
}
