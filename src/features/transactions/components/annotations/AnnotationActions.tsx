import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { QuickAction } from '../../../../components';
import type { AnnotationSubject } from '../../types';

interface AnnotationActionsProps {
  subject: AnnotationSubject;
  acceptsReceipts: boolean;
}

/** The Note and Receipt buttons of an action row. */
export function AnnotationActions({
  subject,
  acceptsReceipts,
}: AnnotationActionsProps) {
  const { t } = useTranslation('annotations');
  const navigation = useNavigation();
  return (
    <>
      <QuickAction
        icon={Pencil}
        label={t('actions.note')}
        onPress={() => navigation.navigate('EditNote', { subject })}
      />
      {acceptsReceipts && (
        <QuickAction
          icon={Camera}
          label={t('actions.receipt')}
          onPress={() => navigation.navigate('ReceiptFiles', { subject })}
        />
      )}
    </>
  );
}
