import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { ExportButton } from '../components/ExportButton';
import { FormatPicker } from '../components/FormatPicker';
import { PeriodPicker } from '../components/PeriodPicker';
import { StatementContents } from '../components/StatementContents';
import { useIsExporting } from '../hooks/useStatements';
import { useStatementPeriod } from '../hooks/useStatementPeriod';
import type { StatementFormat } from '../types';

export function StatementsScreen({ route }: StackScreenProps<'Statements'>) {
  const { t } = useTranslation('statements');
  const period = useStatementPeriod(route.params?.tripId);
  const [format, setFormat] = useState<StatementFormat>('pdf');
  const isExporting = useIsExporting();
  const request = period.selectedOption && {
    format,
    [period.kind]: period.selectedOption.value,
  };

  return (
    <Screen
      title={t('title')}
      query={period.query}
      // The key discards a download's error once the request changes.
      footer={
        request && (
          <ExportButton key={JSON.stringify(request)} request={request} />
        )
      }
    >
      <PeriodPicker period={period} isDisabled={isExporting} />
      {request && (
        <>
          <FormatPicker
            selectedFormat={format}
            isDisabled={isExporting}
            onSelect={setFormat}
          />
          <StatementContents request={request} />
        </>
      )}
    </Screen>
  );
}
