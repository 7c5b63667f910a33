import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconBadge } from '../../../components';
import { tw } from '../../../theme';
import { formatDateTime } from '../../../utils/dates';

interface TimelineStepProps {
  icon: LucideIcon;
  title: string;
  occurredAt: string | null;
  /** Set it for a step that is known to be complete although its callback was lost. */
  isComplete?: boolean;
  isFirst?: boolean;
}

export function TimelineStep({
  icon,
  title,
  occurredAt,
  isComplete = occurredAt !== null,
  isFirst = false,
}: TimelineStepProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'delivery' });
  const undatedStatus = t(isComplete ? 'complete' : 'pending');
  return (
    <View accessible>
      {!isFirst && (
        <View
          style={tw.style(
            'my-1 ml-[19px] h-3 w-0.5 rounded-full',
            isComplete ? 'bg-success' : 'bg-border'
          )}
        />
      )}
      <View style={tw`flex-row items-center gap-3`}>
        <IconBadge icon={icon} color={isComplete ? 'success' : 'text-muted'} />
        <View style={tw`flex-1`}>
          <AppText color={isComplete ? 'text' : 'text-muted'}>{title}</AppText>
          <AppText variant="caption" color="text-muted">
            {occurredAt ? formatDateTime(occurredAt) : undatedStatus}
          </AppText>
        </View>
      </View>
    </View>
  );
}
