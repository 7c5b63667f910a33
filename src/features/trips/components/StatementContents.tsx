import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../api';
import {
  AppText,
  ErrorNotice,
  Notice,
  QueryContent,
  Section,
  Skeleton,
  Surface,
} from '../../../components';
import { colors, tw } from '../../../theme';
import { MessageRows } from '../../help';
import { isTooLongError, useStatementFile } from '../hooks/useStatements';
import type { StatementRequest } from '../types';

interface StatementContentsProps {
  request: StatementRequest;
}

/** Says what the statement contains, or why it cannot be downloaded. */
export function StatementContents({ request }: StatementContentsProps) {
  const { t } = useTranslation('statements');
  const isOffline = useIsOffline();
  const fileQuery = useStatementFile(request);

  function listDescriptions(lineCount: number): string[] {
    return lineCount === 0
      ? [t('contents.noLines')]
      : [
          t('contents.balances'),
          t('contents.lines', { count: lineCount }),
          t('contents.details'),
        ];
  }

  if (isOffline) {
    return <Notice message={t('offline')} />;
  }
  if (isTooLongError(fileQuery.error)) {
    return (
      <>
        <ErrorNotice error={fileQuery.error} />
        <MessageRows topic="account" />
      </>
    );
  }
  return (
    <Section title={t('contents.title')}>
      <QueryContent query={fileQuery} skeleton={<Skeleton style={tw`h-30`} />}>
        {({ lineCount }) => (
          <Surface style={tw`gap-3`}>
            {listDescriptions(lineCount).map((description) => (
              <View key={description} style={tw`flex-row gap-3`}>
                <Check size={20} color={colors.success} />
                <AppText variant="paragraph" style={tw`flex-1`}>
                  {description}
                </AppText>
              </View>
            ))}
          </Surface>
        )}
      </QueryContent>
    </Section>
  );
}
