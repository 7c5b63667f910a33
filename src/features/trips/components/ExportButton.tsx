import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice } from '../../../components';
import {
  isTooLongError,
  useExportStatement,
  useStatementFile,
} from '../hooks/useStatements';
import type { StatementRequest } from '../types';

interface ExportButtonProps {
  request: StatementRequest;
}

export function ExportButton({ request }: ExportButtonProps) {
  const { t } = useTranslation('statements');
  const { data: file, error } = useStatementFile(request);
  const statementExport = useExportStatement();
  return (
    <>
      <ErrorNotice error={statementExport.error} />
      <Button
        label={t('export')}
        icon={Share}
        isDisabled={file === undefined || isTooLongError(error)}
        isLoading={statementExport.isPending}
        requiresConnection
        onPress={() => file && statementExport.mutate({ request, file })}
      />
    </>
  );
}
