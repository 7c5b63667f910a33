import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  PagedList,
  RowGroup,
  Screen,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { CaseRow } from '../components/CaseRow';
import { useSupportCases } from '../hooks/useSupportCases';

export function SupportCasesScreen({
  navigation,
}: StackScreenProps<'SupportCases'>) {
  const { t } = useTranslation('messages');
  const casesQuery = useSupportCases();

  return (
    <Screen
      title={t('list.title')}
      query={casesQuery}
      isScrollable={false}
      footer={
        <Button
          label={t('newMessage.title')}
          icon={SquarePen}
          onPress={() => navigation.navigate('NewMessage')}
        />
      }
    >
      <PagedList
        query={casesQuery}
        emptyState={
          <EmptyState
            icon={MessagesSquare}
            color="transport"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
        renderItem={(supportCase, { previousItem, nextItem }) => (
          <RowGroup isFirst={!previousItem} isLast={!nextItem}>
            <CaseRow
              supportCase={supportCase}
              onPress={() =>
                navigation.navigate('SupportCase', { caseId: supportCase.id })
              }
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
