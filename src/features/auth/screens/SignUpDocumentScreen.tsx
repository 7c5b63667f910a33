import BookUser from 'lucide-react-native/icons/book-user';
import IdCard from 'lucide-react-native/icons/id-card';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  FormScreen,
  FormTextField,
  ListRow,
  RowGroup,
  ScreenIntro,
  Section,
  TilePicker,
  inputPresets,
} from '../../../components';
import { useSchemaForm } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { formatLongDate } from '../../../utils/dates';
import { useCurrentUser } from '../../account';
import { LicenceFields } from '../components/LicenceFields';
import { SignUpHeader } from '../components/SignUpHeader';
import { useSubmitIdentityDocument } from '../hooks/useSignUp';
import { identityDocumentSchema } from '../signUpSchemas';

const EMPTY_DOCUMENT = {
  documentType: 'passport',
  documentNumber: '',
  licenceState: '',
  licenceCardNumber: '',
} as const;

export function SignUpDocumentScreen({
  navigation,
}: StackScreenProps<'SignUpDocument'>) {
  const { t } = useTranslation('onboarding');
  const { legalName, dob } = useCurrentUser();
  const submitDocument = useSubmitIdentityDocument();
  const schemaForm = useSchemaForm({
    schema: identityDocumentSchema,
    defaultValues: EMPTY_DOCUMENT,
    onSubmit: (values) => submitDocument.mutateAsync(values),
  });
  const { field: documentType } = useController({
    control: schemaForm.form.control,
    name: 'documentType',
  });

  // Both types use `documentNumber`, and one document's number is never the other's.
  function handleTypeSelect(newType: typeof documentType.value): void {
    if (newType !== documentType.value) {
      schemaForm.form.reset({ ...EMPTY_DOCUMENT, documentType: newType });
      schemaForm.clearSubmitError();
    }
  }

  // Does not use `goBack`, because a resumed sign-up has no previous screen.
  function handleEditDetails(): void {
    navigation.popTo('SignUpDetails');
  }

  return (
    <FormScreen
      header={<SignUpHeader step="document" onBack={handleEditDetails} />}
      schemaForm={schemaForm}
      submitLabel={t('document.submit')}
    >
      <ScreenIntro
        title={t('document.title')}
        message={t('document.message')}
      />
      <TilePicker
        label={t('document.type')}
        options={[
          { value: 'passport', icon: BookUser, label: t('document.passport') },
          {
            value: 'driver_licence',
            icon: IdCard,
            label: t('document.licence'),
          },
        ]}
        selectedValue={documentType.value}
        isDisabled={schemaForm.isSubmitting}
        onSelect={handleTypeSelect}
      />
      {documentType.value === 'passport' ? (
        <FormTextField
          {...inputPresets.documentNumber}
          name="documentNumber"
          label={t('document.passportNumber')}
          hint={t('document.passportNumberHint')}
          onSubmitEditing={schemaForm.submit}
        />
      ) : (
        <LicenceFields onSubmit={schemaForm.submit} />
      )}
      {dob !== null && (
        <Section title={t('document.expectedDetails')}>
          <RowGroup>
            <ListRow
              title={legalName}
              subtitle={t('document.born', { dob: formatLongDate(dob) })}
              leading={<Avatar name={legalName} color="accent" />}
              isDisabled={schemaForm.isSubmitting}
              onPress={handleEditDetails}
            />
          </RowGroup>
        </Section>
      )}
    </FormScreen>
  );
}
