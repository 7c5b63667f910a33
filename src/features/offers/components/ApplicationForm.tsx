import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import {
  AppText,
  FormDateField,
  FormScreen,
  FormTextField,
  Notice,
  inputPresets,
} from '../../../components';
import { useSchemaForm } from '../../../hooks';
import { getSydneyDate } from '../../../utils/dates';
import { buildApplicationSchema } from '../applicationSchema';
import { useSubmitApplication } from '../hooks/useSubmitApplication';
import { ApplicationFileField } from './ApplicationFileField';

interface ApplicationFormProps {
  status: Schemas['StudentIdStatus'];
  onSubmitted: () => void;
}

export function ApplicationForm({ status, onSubmitted }: ApplicationFormProps) {
  const { t } = useTranslation('studentId');
  const latestApplication = status.renewal ?? status.current;
  const isPending = latestApplication?.state === 'pending';
  // After a lost response the status turns pending, but the retry is still a submission.
  const [wasPendingOnOpen] = useState(isPending);
  const isCorrection = wasPendingOnOpen && isPending;
  const sentApplication = isCorrection ? latestApplication : undefined;
  const keyPrefix = isCorrection ? 'correction' : 'application';
  const submitApplication = useSubmitApplication(isCorrection);
  const schemaForm = useSchemaForm({
    schema: buildApplicationSchema(isCorrection),
    defaultValues: {
      institution: latestApplication?.institution ?? '',
      idNumber: latestApplication?.idNumber ?? '',
      validUntil: sentApplication?.validUntil ?? '',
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
      title={t(`${keyPrefix}.title`)}
      headerVariant="close"
      schemaForm={schemaForm}
      submitLabel={t(`${keyPrefix}.submit`)}
    >
      {wasPendingOnOpen && !isPending && (
        <Notice
          color="warning"
          title={t('correction.reviewedTitle')}
          message={t('correction.reviewedMessage')}
        />
      )}
      <AppText variant="paragraph" color="text-muted">
        {t(`${keyPrefix}.intro`)}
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
        sentApplication={sentApplication}
        sources={['camera', 'library']}
        maxFileBytes={status.maxFileBytes}
      />
      <ApplicationFileField
        name="document"
        sentApplication={sentApplication}
        sources={['camera', 'library', 'documents']}
        maxFileBytes={status.maxFileBytes}
      />
    </FormScreen>
  );
}
