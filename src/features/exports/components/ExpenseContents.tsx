import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { DetailRow, Footnote, Notice, RowGroup } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatFileSize } from '../../../utils/files';
import { formatMoney } from '../../../utils/money';
import type { ExpenseExportFile } from '../types';

const LARGE_DOWNLOAD_BYTES = 5 * 1024 * 1024;

interface ExpenseContentsProps {
  file: ExpenseExportFile;
  isWorkOnly: boolean;
}

export function ExpenseContents({ file, isWorkOnly }: ExpenseContentsProps) {
  const { t } = useTranslation('fileExports');
  if (file.rowCount === 0) {
    return (
      <Notice message={t(isWorkOnly ? 'expenses.noWork' : 'expenses.none')} />
    );
  }
  const amountNotes = (['pendingAUD', 'depositAUD'] as const)
    .filter((name) => Big(file[name]).gt(0))
    .map((name) =>
      t(`expenses.${name}`, { amount: formatMoney(file[name], HOME_CURRENCY) })
    );
  return (
    <>
      <RowGroup>
        <DetailRow
          label={t('expenses.rows', { count: file.rowCount })}
          value={formatMoney(file.totalAUD, HOME_CURRENCY)}
        />
        {file.receiptCount > 0 && (
          <DetailRow
            label={t('expenses.receipts', { count: file.receiptCount })}
            value={t('expenses.size', {
              size: formatFileSize(file.receiptByteCount),
            })}
          />
        )}
      </RowGroup>
      <Footnote text={[t('expenses.totalHint'), ...amountNotes].join(' ')} />
      {file.receiptByteCount > LARGE_DOWNLOAD_BYTES && (
        <Notice color="warning" message={t('expenses.largeDownload')} />
      )}
    </>
  );
}
