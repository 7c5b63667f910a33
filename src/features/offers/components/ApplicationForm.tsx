import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import {
  AppText,
  FormDateField,
  FormScreen,
  FormTextField,
  inputPresets,
} from '../../../components';
import { useSchemaForm } from '../../../hooks';
import { getSydneyDate } from '../../../utils/dates';
import { applicationSchema } from '../applicationSchema';
import { useSubmitApplication } from '../hooks/useSubmitApplication';
import { ApplicationFileField } from './ApplicationFileField';

interface ApplicationFormProps {
  status: Schemas['StudentIdStatus'];
  onSubmitted: () => void;
}

export function ApplicationForm({ status, onSubmitted }: ApplicationFormProps) {
  const { t } = useTranslation('studentId');
  const submitApplication = useSubmitApplication();
  const latestApplication = status.renewal ?? status.current;
  const schemaForm = useSchemaForm({
    schema: applicationSchema,
    defaultValues: {
      institution: latestApplication?.institution ?? '',
      idNumber: latestApplication?.idNumber ?? '',
      validUntil: '',
      photo: null,
      document: null,
    },
    async onSubmit(application) {
      await submitApplication.mutateAsync(application, {
        // React Query skips this callback if the user left the form during the upload.
        onSuccess: onSubmitted,
      });
    },
  });

  return (
    <FormScreen
      title={t('application.title')}
      headerVariant="close"
      schemaForm={schemaForm}
      submitLabel={t('application.submit')}
    >
      <AppText variant="paragraph" color="text-muted">
        {t('application.intro')}
      </AppText>
      <FormTextField
        name="institution"
        label={t('fields.institution')}
        autoCapitalize="words"
        nextFieldName="idNumber"
      />
      <FormTextField
        {...inputPresets.documentNumber}
        name="idNumber"
        label={t('fields.idNumber')}
      />
      <FormDateField
        name="validUntil"
        label={t('fields.validUntil')}
        initialDate={getSydneyDate()}
        minDate={getSydneyDate()}
        maxDate={status.maxValidUntil}
      />
      <ApplicationFileField
        name="photo"
        sources={['camera', 'library']}
        maxFileBytes={status.maxFileBytes}
      />
      <ApplicationFileField
        name="document"
        sources={['camera', 'library', 'documents']}
        maxFileBytes={status.maxFileBytes}
      />
    </FormScreen>
  );
}
