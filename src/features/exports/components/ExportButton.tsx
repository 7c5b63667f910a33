import type { UseQueryResult } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice } from '../../../components';
import { isRejectedFileError, useExportFile } from '../hooks/useExports';
import type { Download, FileDescription } from '../hooks/useExports';

interface ExportButtonProps {
  download: Download;
  fileQuery: UseQueryResult<FileDescription>;
  isEmpty?: boolean;
}

export function ExportButton({
  download,
  fileQuery: { data: file, error },
  isEmpty = false,
}: ExportButtonProps) {
  const { t } = useTranslation('fileExports');
  const fileExport = useExportFile();
  return (
    <>
      <ErrorNotice error={fileExport.error} />
      <Button
        label={t('export')}
        icon={Share}
        isDisabled={!file || isEmpty || isRejectedFileError(error)}
        isLoading={fileExport.isPending}
        requiresConnection
        onPress={() => file && fileExport.mutate({ download, file })}
      />
    </>
  );
}
