import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote, Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { ExportButton } from '../components/ExportButton';
import { FileContents } from '../components/FileContents';
import { FormatPicker } from '../components/FormatPicker';
import { PeriodPicker } from '../components/PeriodPicker';
import { StatementContents } from '../components/StatementContents';
import { useIsExporting, useStatementFile } from '../hooks/useExports';
import { usePeriod } from '../hooks/usePeriod';
import type { FileFormat } from '../types';

export function StatementsScreen({ route }: StackScreenProps<'Statements'>) {
  const { t } = useTranslation('fileExports');
  const period = usePeriod({
    initialTrip: route.params?.trip,
    defaultKind: 'month',
  });
  const [format, setFormat] = useState<FileFormat>('pdf');
  const isExporting = useIsExporting();
  const request = period.parameters && { format, ...period.parameters };
  const fileQuery = useStatementFile(request);

  return (
    <Screen
      title={t('statement.title')}
      query={period.optionsQuery}
      // The key discards a download's error once the request changes.
      footer={
        request && (
          <ExportButton
            key={JSON.stringify(request)}
            download={{ path: '/statements/download', query: request }}
            fileQuery={fileQuery}
          />
        )
      }
    >
      <PeriodPicker
        period={period}
        noTripsMessage={t('statement.noTrips')}
        isDisabled={isExporting}
      />
      {request && (
        <>
          <Footnote text={t(`statement.timeZone.${period.kind}`)} />
          <FormatPicker
            selectedFormat={format}
            isDisabled={isExporting}
            onSelect={setFormat}
          />
          <FileContents fileQuery={fileQuery}>
            {({ lineCount }) => (
              <StatementContents
                lineCount={lineCount}
                isTrip={period.kind === 'tripId'}
              />
            )}
          </FileContents>
        </>
      )}
    </Screen>
  );
}
