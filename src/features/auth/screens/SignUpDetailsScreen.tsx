import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  EMPTY_ADDRESS,
  FormAddressFields,
  FormDateField,
  FormScreen,
  FormTextField,
  ScreenIntro,
  inputPresets,
} from '../../../components';
import { useDisclosure, useSchemaForm } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { formatIsoDate } from '../../../utils/dates';
import { useCurrentUser, useSignOut } from '../../account';
import { SignUpHeader } from '../components/SignUpHeader';
import { useSavePersonalDetails } from '../hooks/useSignUp';
import { personalDetailsSchema } from '../signUpSchemas';

const INITIAL_PICKER_DATE = '2000-01-01';

export function SignUpDetailsScreen({
  navigation,
}: StackScreenProps<'SignUpDetails'>) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { legalName, dob, address, kycState } = useCurrentUser();
  const saveDetails = useSavePersonalDetails();
  const signOut = useSignOut();
  const exitSheet = useDisclosure();
  const handleBack =
    kycState === 'rejected' ? navigation.goBack : exitSheet.open;
  const schemaForm = useSchemaForm({
    schema: personalDetailsSchema,
    defaultValues: {
      legalName,
      dob: dob ?? '',
      address: address ?? EMPTY_ADDRESS,
    },
    async onSubmit(values) {
      await saveDetails.mutateAsync(values);
      navigation.navigate('SignUpDocument');
    },
  });

  return (
    <FormScreen
      header={<SignUpHeader step="details" onBack={handleBack} />}
      schemaForm={schemaForm}
      submitLabel={t('common:actions.continue')}
    >
      <ScreenIntro title={t('details.title')} message={t('details.message')} />
      <FormTextField
        {...inputPresets.name}
        name="legalName"
        label={t('details.legalName')}
      />
      <FormDateField
        name="dob"
        label={t('details.dob')}
        initialDate={INITIAL_PICKER_DATE}
        maxDate={formatIsoDate(new Date())}
      />
      <FormAddressFields />
      <ConfirmSheet
        isVisible={exitSheet.isOpen}
        title={t('exit.title')}
        message={t('exit.message')}
        confirmLabel={t('common:actions.signOut')}
        cancelLabel={t('exit.cancel')}
        isDestructive
        requiresConnection={false}
        onConfirm={signOut.mutate}
        onClose={exitSheet.close}
      />
    </FormScreen>
  );
}
