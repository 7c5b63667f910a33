import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api';
import {
  Button,
  FormScreen,
  FormTextField,
  TilePicker,
} from '../../../components';
import { useSchemaForm } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { BankAccountFields } from '../components/BankAccountFields';
import { useAddPayee } from '../hooks/usePayees';
import { payeeSchema } from '../payeeSchema';

const KIND_OPTIONS = [
  { kind: 'app_user', icon: Smartphone },
  { kind: 'bank', icon: Landmark },
] as const;
const EMPTY_FIELDS = { mobile: '', name: '', bsb: '', accountNumber: '' };

export function AddPayeeScreen({
  navigation,
  route,
}: StackScreenProps<'AddPayee'>) {
  const { t } = useTranslation('payees');
  const addPayee = useAddPayee();
  // The rejection names the saved payee, and the button then offers to rename it.
  const allowsRename = hasErrorCode(addPayee.error, 'payee_name_conflict');
  const schemaForm = useSchemaForm({
    schema: payeeSchema,
    defaultValues: { ...EMPTY_FIELDS, kind: route.params?.kind ?? 'app_user' },
    async onSubmit(values) {
      const payee = await addPayee.mutateAsync({ ...values, allowsRename });
      if (route.params?.continuesToSend) {
        navigation.replace('SendAmount', { payee });
      } else {
        navigation.goBack();
      }
    },
  });
  const { form, submit, isSubmitting } = schemaForm;
  const selectedKind = form.watch('kind');

  // An edit can name another account, whose rename the user has not been asked about.
  const { reset: clearConflict } = addPayee;
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: clearConflict }),
    [clearConflict, form]
  );

  return (
    <FormScreen
      title={t('add.title')}
      schemaForm={schemaForm}
      submitLabel={t(allowsRename ? 'add.rename' : 'add.submit')}
      secondaryAction={
        allowsRename && (
          <Button
            label={t('add.keepName')}
            variant="secondary"
            onPress={navigation.goBack}
          />
        )
      }
      confirmsDiscard={!allowsRename}
    >
      <TilePicker
        label={t('add.kind')}
        options={KIND_OPTIONS.map(({ kind, icon }) => ({
          value: kind,
          icon,
          label: t(`add.kinds.${kind}`),
        }))}
        selectedValue={selectedKind}
        isDisabled={isSubmitting}
        onSelect={(kind) => form.setValue('kind', kind)}
      />
      {selectedKind === 'app_user' && (
        <FormTextField
          name="mobile"
          label={t('fields.mobile')}
          hint={t('fields.mobileHint')}
          keyboardType="phone-pad"
          onSubmitEditing={submit}
        />
      )}
      {selectedKind === 'bank' && <BankAccountFields onSubmit={submit} />}
    </FormScreen>
  );
}
