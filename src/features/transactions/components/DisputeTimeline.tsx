import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { MoneyText, RowGroup, TimelineRow } from '../../../components';
import { formatRecentTime, formatShortDate } from '../../../utils/dates';
import type { Badge } from '../categories';
import { PURCHASE_STEP_BADGES } from './PurchaseTimeline';

const STEP_BADGES: Record<Schemas['DisputeStep']['type'], Badge> = {
  ...PURCHASE_STEP_BADGES,
  reported: { icon: Flag, color: 'accent' },
  filed: { icon: Send, color: 'accent' },
  evidence_required: { icon: Paperclip, color: 'warning' },
  won: { icon: Scale, color: 'success' },
  lost: { icon: Scale, color: 'warning' },
  upheld: { icon: ShieldCheck, color: 'success' },
  rejected: { icon: X, color: 'warning' },
};

interface DisputeTimelineProps {
  dispute: Schemas['DisputeDetail'];
}

export function DisputeTimeline({ dispute }: DisputeTimelineProps) {
  const { t } = useTranslation('disputes', { keyPrefix: 'timeline' });
  const { state, timeline } = dispute;
  // The case's date can belong to another of its disputes.
  const nextUpdateOn = state === 'open' ? dispute.nextUpdateOn : null;

  return (
    <RowGroup>
      {timeline.map(({ amount, currency, occurredAt, type }, index) => (
        <TimelineRow
          key={index}
          {...STEP_BADGES[type]}
          isFirst={index === 0}
          isLast={index === timeline.length - 1 && nextUpdateOn === null}
          title={t(`steps.${type}`)}
          subtitle={formatRecentTime(occurredAt)}
          trailing={amount && <MoneyText amount={amount} currency={currency} />}
        />
      ))}
      {nextUpdateOn !== null && (
        <TimelineRow
          icon={CalendarClock}
          color="accent"
          isComplete={false}
          isLast
          title={t('nextUpdate')}
          subtitle={t('nextUpdateDate', {
            date: formatShortDate(nextUpdateOn),
          })}
        />
      )}
    </RowGroup>
  );
}
