import { PhotoScreen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';

export function SupportPhotoScreen({
  route,
}: StackScreenProps<'SupportPhoto'>) {
  const { attachment } = route.params;
  return (
    <PhotoScreen
      title={attachment.fileName}
      path="/support-attachments/{id}"
      file={attachment}
    />
  );
}
