import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, QueryContent, Screen, Skeleton } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { CaseStatus } from '../components/CaseStatus';
import { MessageComposer } from '../components/MessageComposer';
import { MessageList } from '../components/MessageList';
import { useMarkMessageRead } from '../hooks/useMarkMessageRead';
import { useSendMessage, useSupportMessages } from '../hooks/useSupportCases';

function ThreadSkeleton() {
  const { tw } = useTheme();
  return (
    <>
      <Skeleton style={tw`h-16 w-3/4 self-end`} />
      <Skeleton style={tw`h-24 w-4/5`} />
      <Skeleton style={tw`h-11 w-1/2 self-end`} />
    </>
  );
}

interface SupportCaseScreenProps extends StackScreenProps<'SupportCase'> {
  /** Passed by the navigator, because `transactions` imports `help`. */
  CaseDisputes: ComponentType<{ caseId: string }>;
}

export function SupportCaseScreen({
  route,
  CaseDisputes,
}: SupportCaseScreenProps) {
  const { t } = useTranslation('messages');
  const { tw } = useTheme();
  const { caseId } = route.params;
  const messagesQuery = useSupportMessages(caseId);
  const sendMessage = useSendMessage(caseId);
  const { supportCase, results } = messagesQuery.data?.pages[0] ?? {};
  useMarkMessageRead(supportCase?.unreadCount ? results?.[0]?.id : undefined);

  const isReport =
    supportCase?.topic === 'dispute' || supportCase?.topic === 'fraud';
  const listHeader = (
    <>
      {isReport && <CaseDisputes caseId={caseId} />}
      <AppText
        variant="caption"
        color="text-muted"
        style={tw`px-4 text-center`}
      >
        {t('thread.intro')}
      </AppText>
    </>
  );

  return (
    <Screen
      title={supportCase?.subject ?? t('list.title')}
      query={messagesQuery}
      isScrollable={false}
      footer={
        supportCase && (
          <MessageComposer draftId={caseId} sendMessage={sendMessage} />
        )
      }
    >
      {supportCase && (
        <View
          style={tw`max-w-full self-center rounded-2xl bg-surface px-3.5 py-1.5`}
        >
          <CaseStatus supportCase={supportCase} />
        </View>
      )}
      <QueryContent query={messagesQuery} skeleton={<ThreadSkeleton />}>
        {() => <MessageList query={messagesQuery} header={listHeader} />}
      </QueryContent>
    </Screen>
  );
}
