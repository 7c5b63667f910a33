import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconBadge, Touchable } from '../../../components';
import { useTheme } from '../../../theme';
import { formatRelativeDay, formatTime } from '../../../utils/dates';
import { TOPIC_BADGES } from '../caseTopics';
import type { SupportCase } from '../types';
import { CaseStatus } from './CaseStatus';
import { UnreadPill } from './UnreadPill';

interface CaseRowProps {
  supportCase: SupportCase;
  onPress: () => void;
}

export function CaseRow({ supportCase, onPress }: CaseRowProps) {
  const { t } = useTranslation('messages');
  const { tw } = useTheme();
  const { lastMessageAt, preview, subject, topic, unreadCount } = supportCase;
  const formatLastMessageTime = isToday(lastMessageAt)
    ? formatTime
    : formatRelativeDay;

  return (
    <Touchable onPress={onPress} style={tw`flex-row items-start gap-3 py-3`}>
      <IconBadge {...TOPIC_BADGES[topic]} />
      <View style={tw`flex-1 gap-0.5`}>
        <View
          style={tw`flex-row flex-wrap items-baseline justify-between gap-x-3`}
        >
          <AppText style={tw`shrink`}>{subject}</AppText>
          <AppText variant="caption" color="text-muted">
            {formatLastMessageTime(lastMessageAt)}
          </AppText>
        </View>
        <AppText
          variant="paragraph"
          color={unreadCount > 0 ? 'text' : 'text-muted'}
          numberOfLines={2}
        >
          {preview || t('list.noText')}
        </AppText>
        <View
          style={tw`flex-row flex-wrap items-center justify-between gap-x-3 pt-0.5`}
        >
          <CaseStatus supportCase={supportCase} />
          <UnreadPill unreadCount={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}
