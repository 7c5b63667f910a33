import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components';
import { useTheme } from '../../../theme';
import { formatTime } from '../../../utils/dates';
import type { SupportMessage } from '../types';
import { AttachmentTile } from './AttachmentTile';

const BUBBLE_CLASSES = {
  user: 'rounded-br-md bg-accent',
  operator: 'rounded-bl-md bg-surface',
  system: 'rounded-bl-md border border-border',
};

interface MessageBubbleProps {
  message: SupportMessage;
}

export function MessageBubble({
  message: { attachments, author, createdAt, text },
}: MessageBubbleProps) {
  const { t } = useTranslation('messages');
  const { tw } = useTheme();
  const isOwn = author === 'user';

  return (
    <View
      style={tw.style(
        'gap-1 py-1.5',
        isOwn ? 'items-end pl-10' : 'items-start pr-10'
      )}
    >
      {attachments.length > 0 && (
        <View
          style={tw.style(
            'flex-row flex-wrap items-end gap-1 self-stretch',
            isOwn && 'justify-end'
          )}
        >
          {attachments.map((attachment) => (
            <AttachmentTile key={attachment.id} attachment={attachment} />
          ))}
        </View>
      )}
      {text !== '' && (
        <View
          style={tw.style(
            'max-w-full rounded-card px-4 py-2.5',
            BUBBLE_CLASSES[author]
          )}
        >
          <AppText
            selectable
            variant="paragraph"
            color={isOwn ? 'on-accent' : 'text'}
          >
            {text}
          </AppText>
        </View>
      )}
      <AppText variant="caption" color="text-muted" style={tw`px-1`}>
        {t(`bylines.${author}`, { time: formatTime(createdAt) })}
      </AppText>
    </View>
  );
}
