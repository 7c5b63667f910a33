import { useTranslation } from 'react-i18next';
import { FormScreen, FormTextField, inputPresets } from '../../../components';
import { useSchemaForm } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { PushPermissionPrompt } from '../../notifications';
import { useSetLowBalanceAlert } from '../hooks/useLowBalanceRule';
import { alertSchema, buildTopUpInput } from '../topUpInput';

export function EditLowBalanceAlertScreen({
  navigation,
  route,
}: StackScreenProps<'EditLowBalanceAlert'>) {
  const { t } = useTranslation('autoTopUp', { keyPrefix: 'alert' });
  const setLowBalanceAlert = useSetLowBalanceAlert();
  const schemaForm = useSchemaForm({
    schema: alertSchema,
    defaultValues: { threshold: buildTopUpInput(route.params.rule).threshold },
    async onSubmit(values) {
      await setLowBalanceAlert(values);
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('title')}
      headerVariant="close"
      schemaForm={schemaForm}
      submitLabel={t('submit')}
    >
      <FormTextField
        name="threshold"
        label={t('field')}
        hint={t('hint')}
        onSubmitEditing={schemaForm.submit}
        {...inputPresets.homeAmount}
      />
      <PushPermissionPrompt />
    </FormScreen>
  );
}
