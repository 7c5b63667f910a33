import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import {
  Footnote,
  MoneyText,
  RowGroup,
  TimelineRow,
} from '../../../components';
import { formatRecentTime, formatShortDate } from '../../../utils/dates';
import type { Badge } from '../categories';
import { hasExcessRefund } from '../purchaseTimeline';
import type { Purchase, StepType } from '../types';

export const PURCHASE_STEP_BADGES: Record<StepType, Badge> = {
  held: { icon: Hourglass, color: 'warning' },
  raised: { icon: ArrowUp, color: 'warning' },
  charged: { icon: Check, color: 'accent' },
  released: { icon: Undo2, color: 'success' },
  charge_reversed: { icon: Undo2, color: 'success' },
  refund_announced: { icon: Clock, color: 'warning' },
  refund_cancelled: { icon: X, color: 'text-muted' },
  refunded: { icon: Undo2, color: 'success' },
  refund_reversed: { icon: Redo2, color: 'danger' },
};

interface PurchaseTimelineProps {
  purchase: Purchase;
  localCurrency: string;
}

export function PurchaseTimeline({
  purchase,
  localCurrency,
}: PurchaseTimelineProps) {
  const { t } = useTranslation('transactionDetail', { keyPrefix: 'timeline' });
  const { holdReleaseAt, timeline } = purchase;

  return (
    <>
      <RowGroup>
        {timeline.map(({ amount, occurredAt, type }, index) => (
          <TimelineRow
            key={index}
            {...PURCHASE_STEP_BADGES[type]}
            isFirst={index === 0}
            isLast={index === timeline.length - 1 && holdReleaseAt === null}
            title={t(`steps.${type}`)}
            subtitle={formatRecentTime(occurredAt)}
            trailing={
              <MoneyText
                amount={amount}
                currency={localCurrency}
                isSigned={type === 'raised'}
              />
            }
          />
        ))}
        {holdReleaseAt !== null && (
          <TimelineRow
            {...PURCHASE_STEP_BADGES.charged}
            isComplete={false}
            isLast
            title={t('finalCharge')}
            subtitle={t('releaseDate', {
              date: formatShortDate(holdReleaseAt),
            })}
          />
        )}
      </RowGroup>
      {hasExcessRefund(purchase) && <Footnote text={t('excessRefund')} />}
    </>
  );
}
