import Briefcase from 'lucide-react-native/icons/briefcase';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, RowGroup, Screen, SwitchRow } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { ExpenseContents } from '../components/ExpenseContents';
import { ExportButton } from '../components/ExportButton';
import { FileContents } from '../components/FileContents';
import { FormatPicker } from '../components/FormatPicker';
import { PeriodPicker } from '../components/PeriodPicker';
import { useExpenseExportFile, useIsExporting } from '../hooks/useExports';
import { usePeriod } from '../hooks/usePeriod';
import type { FileFormat } from '../types';

export function ExpenseExportScreen({
  route,
}: StackScreenProps<'ExpenseExport'>) {
  const { t } = useTranslation('fileExports');
  const period = usePeriod({
    initialTrip: route.params?.trip,
    defaultKind: 'dates',
    includesUpcomingTrips: true,
  });
  const [format, setFormat] = useState<FileFormat>('pdf');
  const [isWorkOnly, setIsWorkOnly] = useState(false);
  const [includesReceipts, setIncludesReceipts] = useState(true);
  const isExporting = useIsExporting();
  const request = period.parameters && {
    format,
    isWorkOnly,
    includesReceipts,
    ...period.parameters,
  };
  const fileQuery = useExpenseExportFile(request);

  return (
    <Screen
      title={t('expenses.title')}
      query={request ? fileQuery : period.optionsQuery}
      // The key discards a download's error once the request changes.
      footer={
        request && (
          <ExportButton
            key={JSON.stringify(request)}
            download={{ path: '/expense-exports/download', query: request }}
            fileQuery={fileQuery}
            isEmpty={fileQuery.data?.rowCount === 0}
          />
        )
      }
    >
      <PeriodPicker
        period={period}
        noTripsMessage={t('expenses.noTrips')}
        isDisabled={isExporting}
      />
      {request && (
        <>
          <RowGroup>
            <SwitchRow
              title={t('expenses.workOnly')}
              leading={<IconBadge icon={Briefcase} />}
              isOn={isWorkOnly}
              isDisabled={isExporting}
              onChange={setIsWorkOnly}
            />
            <SwitchRow
              title={t('expenses.includeReceipts')}
              subtitle={format === 'csv' ? t('expenses.pdfOnly') : undefined}
              leading={<IconBadge icon={Paperclip} />}
              isOn={includesReceipts && format === 'pdf'}
              isDisabled={isExporting || format === 'csv'}
              onChange={setIncludesReceipts}
            />
          </RowGroup>
          <FormatPicker
            selectedFormat={format}
            isDisabled={isExporting}
            onSelect={setFormat}
          />
          <FileContents fileQuery={fileQuery}>
            {(file) => <ExpenseContents file={file} isWorkOnly={isWorkOnly} />}
          </FileContents>
        </>
      )}
    </Screen>
  );
}
