import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { listPageResults } from '../../../api';
import { AppText, TextButton } from '../../../components';
import { useTheme } from '../../../theme';
import { formatRelativeDay } from '../../../utils/dates';
import type { useSupportMessages } from '../hooks/useSupportCases';
import type { SupportMessage } from '../types';
import { MessageBubble } from './MessageBubble';

interface MessageListProps {
  query: ReturnType<typeof useSupportMessages>;
  /** Shown above the first message of the thread. */
  header: ReactNode;
}

/** A thread that opens at its newest message, and loads earlier pages as it scrolls up. */
export function MessageList({ query, header }: MessageListProps) {
  const { t } = useTranslation('messages');
  const { colors, tw } = useTheme();
  const messages = listPageResults(query.data);

  function loadEarlierMessages(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  function renderMessage(message: SupportMessage, index: number) {
    const earlierMessage = messages[index + 1];
    const isFirstOfDay =
      !earlierMessage ||
      !isSameDay(earlierMessage.createdAt, message.createdAt);
    return (
      <View>
        {isFirstOfDay && (
          <AppText
            variant="badge"
            color="text-muted"
            style={tw`pb-1.5 pt-3 text-center`}
          >
            {formatRelativeDay(message.createdAt)}
          </AppText>
        )}
        <MessageBubble message={message} />
      </View>
    );
  }

  const earlierPageControl = query.isFetchingNextPage ? (
    <ActivityIndicator color={colors.accent} style={tw`h-11`} />
  ) : (
    <TextButton label={t('thread.loadEarlier')} onPress={loadEarlierMessages} />
  );

  return (
    <FlatList
      inverted
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderMessage(item, index)}
      ListFooterComponent={
        <View style={tw`gap-3`}>
          {query.hasNextPage ? earlierPageControl : header}
        </View>
      }
      onEndReached={loadEarlierMessages}
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-5`}
      // The list is inverted, so this puts a short thread at the top.
      contentContainerStyle={tw`grow justify-end px-5`}
    />
  );
}
