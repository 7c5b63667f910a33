import Briefcase from 'lucide-react-native/icons/briefcase';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, Pill } from '../../../../components';
import type { ReceiptFile } from '../../types';
import { ReceiptThumbnail } from './ReceiptThumbnail';

interface AnnotationRowProps {
  note: string | null;
  isWork: boolean;
  receiptCount: number;
  firstReceiptFile?: ReceiptFile;
  onPress?: () => void;
}

export function hasAnnotation({
  note,
  isWork,
  receiptCount,
}: AnnotationRowProps): boolean {
  return Boolean(note) || isWork || receiptCount > 0;
}

/** Sums up a note, a Work tag and receipts, of which there is at least one. */
export function AnnotationRow({
  note,
  isWork,
  receiptCount,
  firstReceiptFile,
  onPress,
}: AnnotationRowProps) {
  const { t } = useTranslation('annotations');
  const countText =
    receiptCount > 0 ? t('receiptCount', { count: receiptCount }) : undefined;
  const textIcon = note ? StickyNote : Briefcase;

  return (
    <ListRow
      title={note || (countText ?? t('workExpense'))}
      subtitle={note ? countText : undefined}
      leading={
        firstReceiptFile ? (
          <ReceiptThumbnail receiptFile={firstReceiptFile} />
        ) : (
          <IconBadge icon={receiptCount > 0 ? ReceiptText : textIcon} />
        )
      }
      trailing={isWork ? <Pill label={t('work')} color="accent" /> : undefined}
      onPress={onPress}
    />
  );
}
