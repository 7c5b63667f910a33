import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import {
  FormScreen,
  FormTextField,
  ScreenIntro,
  inputPresets,
  mobileSchema,
} from '../../../components';
import { useSchemaForm } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { formatMobile } from '../../../utils/mobileNumbers';
import { useCurrentUser } from '../../account';
import { useRequestMobileChange } from '../hooks/useRequestMobileChange';

const formSchema = z.object({ mobile: mobileSchema });

export function ChangeMobileScreen({
  navigation,
}: StackScreenProps<'ChangeMobile'>) {
  const { t } = useTranslation('personalDetails');
  const user = useCurrentUser();
  const requestChange = useRequestMobileChange();
  const schemaForm = useSchemaForm({
    schema: formSchema,
    defaultValues: { mobile: '' },
    async onSubmit({ mobile }) {
      const oneTimeCode = await requestChange.mutateAsync(mobile);
      navigation.navigate('ContactCode', {
        contactKind: 'mobile',
        recipient: formatMobile(mobile),
        oneTimeCode,
      });
    },
  });

  return (
    <FormScreen
      schemaForm={schemaForm}
      submitLabel={t('sendCode')}
      confirmsDiscard={false}
    >
      <ScreenIntro
        title={t('mobile.changeTitle')}
        message={t('mobile.changeMessage', {
          mobile: formatMobile(user.mobile),
        })}
      />
      <FormTextField
        {...inputPresets.mobile}
        name="mobile"
        label={t('mobile.field')}
        hint={t('mobile.fieldHint')}
        autoFocus
        onSubmitEditing={schemaForm.submit}
      />
    </FormScreen>
  );
}
