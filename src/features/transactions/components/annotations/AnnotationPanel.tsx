import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RowGroup } from '../../../../components';
import type { Annotation, AnnotationSubject } from '../../types';
import { AnnotationRow, hasAnnotation } from './AnnotationRow';

interface AnnotationPanelProps {
  subject: AnnotationSubject;
  annotation: Annotation;
  /** A row that shares the panel. */
  footerRow?: ReactNode;
}

/** Opens the receipts, or the note if there are none. Renders nothing if it has no row. */
export function AnnotationPanel({
  subject,
  annotation: { note, isWork, receiptFiles },
  footerRow,
}: AnnotationPanelProps) {
  const navigation = useNavigation();
  const rowProps = { note, isWork, receiptCount: receiptFiles.length };
  if (!hasAnnotation(rowProps) && !footerRow) {
    return null;
  }
  return (
    <RowGroup>
      {hasAnnotation(rowProps) && (
        <AnnotationRow
          {...rowProps}
          firstReceiptFile={receiptFiles[0]}
          onPress={() =>
            navigation.navigate(
              receiptFiles.length > 0 ? 'ReceiptFiles' : 'EditNote',
              { subject }
            )
          }
        />
      )}
      {footerRow}
    </RowGroup>
  );
}
