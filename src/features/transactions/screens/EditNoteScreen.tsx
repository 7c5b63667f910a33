import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import {
  FormScreen,
  FormTextField,
  IconBadge,
  QueryContent,
  RowGroup,
  Screen,
  SwitchRow,
} from '../../../components';
import { useSchemaForm, useToast } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../theme';
import { useAnnotation, useUpdateAnnotation } from '../hooks/useAnnotation';
import type { Annotation, AnnotationSubject } from '../types';

const noteSchema = z.object({ note: z.string(), isWork: z.boolean() });

interface NoteFormProps {
  subject: AnnotationSubject;
  annotation: Annotation;
}

function WorkField() {
  const { t } = useTranslation('annotations');
  const { field, formState } = useController({ name: 'isWork' });
  return (
    <RowGroup>
      <SwitchRow
        title={t('workExpense')}
        subtitle={t('note.workHint')}
        leading={<IconBadge icon={Briefcase} />}
        isOn={field.value}
        isDisabled={formState.isSubmitting}
        onChange={field.onChange}
      />
    </RowGroup>
  );
}

function NoteForm({ subject, annotation }: NoteFormProps) {
  const { t } = useTranslation(['annotations', 'common']);
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const update = useUpdateAnnotation(subject);
  const { note, isWork, isSpending, limits } = annotation;
  const schemaForm = useSchemaForm({
    schema: noteSchema,
    defaultValues: { note, isWork },
    async onSubmit(values) {
      await update.mutateAsync(values);
      showToast(t('note.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('note.title')}
      headerVariant="close"
      schemaForm={schemaForm}
      submitLabel={t('common:actions.save')}
    >
      <FormTextField
        name="note"
        label={t('note.label')}
        hint={t('note.hint', { maxLength: limits.maxNoteLength })}
        maxLength={limits.maxNoteLength}
        multiline
        autoFocus
        autoCorrect
        autoCapitalize="sentences"
        textAlignVertical="top"
        style={tw`min-h-24 py-3`}
      />
      {(isSpending || isWork) && <WorkField />}
    </FormScreen>
  );
}

export function EditNoteScreen({ route }: StackScreenProps<'EditNote'>) {
  const { t } = useTranslation('annotations');
  const { subject } = route.params;
  const annotationQuery = useAnnotation(subject);
  if (annotationQuery.data !== undefined) {
    return <NoteForm subject={subject} annotation={annotationQuery.data} />;
  }
  return (
    <Screen title={t('note.title')} headerVariant="close">
      <QueryContent query={annotationQuery}>{() => null}</QueryContent>
    </Screen>
  );
}
