import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api';
import {
  Button,
  ErrorNotice,
  QueryContent,
  Screen,
  Section,
  Skeleton,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { tw } from '../../../theme';
import { FormatPicker } from '../components/FormatPicker';
import { PeriodPicker } from '../components/PeriodPicker';
import { StatementContents } from '../components/StatementContents';
import { useExportStatement } from '../hooks/useExportStatement';
import { useStatementFile } from '../hooks/useStatementFile';
import { useStatementPeriod } from '../hooks/useStatementPeriod';
import type { StatementFormat } from '../types';

export function StatementsScreen({ route }: StackScreenProps<'Statements'>) {
  const { t } = useTranslation('statements');
  const period = useStatementPeriod(route.params?.tripId);
  const [format, setFormat] = useState<StatementFormat>('pdf');
  const request = period.selectedOption
    ? { format, [period.kind]: period.selectedOption.value }
    : null;
  const fileQuery = useStatementFile(request);
  const statementExport = useExportStatement();
  const file = fileQuery.data;
  const isTooLong = hasErrorCode(fileQuery.error, 'statement_too_long');

  return (
    <Screen
      title={t('title')}
      query={period.query}
      footer={
        <>
          <ErrorNotice error={statementExport.error} />
          <Button
            label={t('export')}
            icon={Share}
            isDisabled={file === undefined || isTooLong}
            isLoading={statementExport.isPending}
            requiresConnection
            onPress={() =>
              request && file && statementExport.mutate({ request, file })
            }
          />
        </>
      }
    >
      <PeriodPicker period={period} isDisabled={statementExport.isPending} />
      {request && (
        <>
          <FormatPicker
            selectedFormat={format}
            isDisabled={statementExport.isPending}
            onSelect={setFormat}
          />
          {isTooLong ? (
            <ErrorNotice error={fileQuery.error} />
          ) : (
            <Section title={t('contents.title')}>
              <QueryContent
                query={fileQuery}
                skeleton={<Skeleton style={tw`h-32`} />}
              >
                {({ lineCount }) => <StatementContents lineCount={lineCount} />}
              </QueryContent>
            </Section>
          )}
        </>
      )}
    </Screen>
  );
}
