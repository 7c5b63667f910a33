import FileText from 'lucide-react-native/icons/file-text';
import { Image } from 'react-native';
import { IconBadge } from '../../../../components';
import { useTheme } from '../../../../theme';
import type { ReceiptFile } from '../../types';

interface ReceiptThumbnailProps {
  receiptFile: ReceiptFile;
}

export function ReceiptThumbnail({ receiptFile }: ReceiptThumbnailProps) {
  const { tw } = useTheme();
  const uri = receiptFile.thumbnailDataUri;
  return uri === null ? (
    <IconBadge icon={FileText} />
  ) : (
    <Image
      aria-hidden
      source={{ uri }}
      style={tw`size-10 rounded-lg border border-border bg-surface-raised`}
    />
  );
}
