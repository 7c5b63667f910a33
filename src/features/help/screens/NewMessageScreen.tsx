import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Footnote,
  IconBadge,
  ListRow,
  RowGroup,
  Screen,
  Section,
  SelectionMark,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { MESSAGE_TOPICS, TOPIC_BADGES } from '../caseTopics';
import { MessageComposer } from '../components/MessageComposer';
import { useCreateCase } from '../hooks/useSupportCases';

export function NewMessageScreen({
  navigation,
  route,
}: StackScreenProps<'NewMessage'>) {
  const { t } = useTranslation('messages', { keyPrefix: 'newMessage' });
  const [selectedTopic, setSelectedTopic] = useState(
    route.params?.topic ?? 'other'
  );
  const createCase = useCreateCase(selectedTopic);

  return (
    <Screen
      title={t('title')}
      footer={
        <MessageComposer
          draftId="newCase"
          sendMessage={createCase}
          onSent={({ id }) => navigation.replace('SupportCase', { caseId: id })}
        />
      }
    >
      <Section title={t('topicTitle')}>
        <RowGroup>
          {MESSAGE_TOPICS.map((topic) => (
            <ListRow
              key={topic}
              title={t(`topics.${topic}`)}
              leading={<IconBadge {...TOPIC_BADGES[topic]} />}
              trailing={<SelectionMark isSelected={topic === selectedTopic} />}
              isSelected={topic === selectedTopic}
              isDisabled={createCase.isPending}
              onPress={() => setSelectedTopic(topic)}
            />
          ))}
        </RowGroup>
        <Footnote text={t('privacyNote')} />
      </Section>
    </Screen>
  );
}
