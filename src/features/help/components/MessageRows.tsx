import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { listPageResults } from '../../../api';
import { IconBadge, ListRow, RowGroup } from '../../../components';
import { useSupportCases } from '../hooks/useSupportCases';
import type { MessageTopic } from '../types';
import { UnreadPill } from './UnreadPill';

interface MessageRowsProps {
  /** Preselected for a new message. */
  topic?: MessageTopic;
}

/** A panel that starts a message to support, and opens the earlier ones if there are any. */
export function MessageRows({ topic }: MessageRowsProps) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const casesQuery = useSupportCases();
  const cases = listPageResults(casesQuery.data);
  const unreadCount = cases.reduce((sum, item) => sum + item.unreadCount, 0);

  return (
    <RowGroup>
      {(cases.length > 0 || casesQuery.isLoadingError) && (
        <ListRow
          title={t('links.cases')}
          subtitle={cases[0]?.subject}
          leading={<IconBadge icon={MessagesSquare} color="transport" />}
          trailing={
            unreadCount > 0 ? (
              <UnreadPill unreadCount={unreadCount} />
            ) : undefined
          }
          onPress={() => navigation.navigate('SupportCases')}
        />
      )}
      <ListRow
        title={t('links.newMessage')}
        subtitle={t('links.newMessageSubtitle')}
        leading={<IconBadge icon={SquarePen} />}
        onPress={() => navigation.navigate('NewMessage', { topic })}
      />
    </RowGroup>
  );
}
