import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, useFieldError } from '../../../components';

interface ConflictNoticeProps {
  isDeleted: boolean;
  onMerge: () => void;
}

/** Says that the form is editing a stale copy. The form scrolls to it, as to an invalid field. */
export function ConflictNotice({ isDeleted, onMerge }: ConflictNoticeProps) {
  const { t } = useTranslation('expenses');
  const fieldRef = useFieldError(t('conflict.title'));
  return (
    <View ref={fieldRef}>
      {isDeleted ? (
        <Notice color="warning" message={t('detail.deleted')} />
      ) : (
        <Notice
          color="warning"
          title={t('conflict.title')}
          message={t('conflict.message')}
          action={{ label: t('conflict.action'), onPress: onMerge }}
        />
      )}
    </View>
  );
}
