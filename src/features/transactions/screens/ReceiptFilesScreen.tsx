import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  QueryContent,
  RowGroup,
  Screen,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { AddReceiptField } from '../components/annotations/AddReceiptField';
import { ReceiptFileRow } from '../components/annotations/ReceiptFileRow';
import { useAnnotation } from '../hooks/useAnnotation';

export function ReceiptFilesScreen({
  route,
}: StackScreenProps<'ReceiptFiles'>) {
  const { t } = useTranslation('annotations');
  const { subject } = route.params;
  const annotationQuery = useAnnotation(subject);

  return (
    <Screen title={t('receipts.title')} query={annotationQuery}>
      <QueryContent query={annotationQuery}>
        {(annotation) => (
          <>
            {annotation.receiptFiles.length === 0 ? (
              <EmptyState
                icon={ReceiptText}
                title={t('receipts.emptyTitle')}
                message={t('receipts.emptyMessage')}
              />
            ) : (
              <RowGroup>
                {annotation.receiptFiles.map((receiptFile, index) => (
                  <ReceiptFileRow
                    key={receiptFile.id}
                    subject={subject}
                    receiptFile={receiptFile}
                    index={index}
                  />
                ))}
              </RowGroup>
            )}
            {annotation.isSpending && (
              <AddReceiptField subject={subject} annotation={annotation} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
