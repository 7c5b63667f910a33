import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components';
import { useTheme } from '../../../theme';

export function DisputeNoteField() {
  const { t } = useTranslation('disputes');
  const { tw } = useTheme();
  return (
    <FormTextField
      name="note"
      label={t('note')}
      hint={t('noteHint')}
      multiline
      autoCorrect
      autoCapitalize="sentences"
      textAlignVertical="top"
      style={tw`min-h-24 py-3`}
    />
  );
}
