import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import {
  IconBadge,
  ListRow,
  RowGroup,
  StatusMessage,
} from '../../../components';

/** Tells a user who has never applied what an application needs. */
export function StudentIdIntro() {
  const { t } = useTranslation('studentId');
  return (
    <>
      <StatusMessage
        icon={IdCard}
        title={t('intro.title')}
        message={t('intro.message')}
      />
      <RowGroup>
        <ListRow
          title={t('intro.photoTitle')}
          subtitle={t('intro.photoMessage')}
          leading={<IconBadge icon={UserRound} color="accommodation" />}
        />
        <ListRow
          title={t('intro.documentTitle')}
          subtitle={t('intro.documentMessage')}
          leading={<IconBadge icon={FileText} color="transport" />}
        />
      </RowGroup>
    </>
  );
}
