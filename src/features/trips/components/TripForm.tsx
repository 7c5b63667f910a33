import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import {
  ConfirmSheet,
  FormScreen,
  FormTextField,
  IconButton,
  inputPresets,
} from '../../../components';
import { useDisclosure, useSchemaForm, useToast } from '../../../hooks';
import { useDeleteTrip, useSaveTrip } from '../hooks/useTrips';
import { buildTripFormValues, tripSchema } from '../tripSchema';
import type { Trip, TripFormOptions } from '../types';
import { DestinationsField } from './DestinationsField';
import { TripDateFields } from './TripDateFields';

interface TripFormProps {
  title: string;
  /** Undefined for a new trip. */
  trip: Trip | undefined;
  options: TripFormOptions;
  onSaved: (trip: Trip) => void;
  onDeleted: () => void;
}

export function TripForm({
  title,
  trip,
  options,
  onSaved,
  onDeleted,
}: TripFormProps) {
  const { t } = useTranslation('trips');
  const isOffline = useIsOffline();
  const { showErrorToast } = useToast();
  const { mutateAsync: saveTrip } = useSaveTrip(trip?.id);
  const deletion = useDeleteTrip();
  const deleteSheet = useDisclosure();
  const schemaForm = useSchemaForm({
    schema: tripSchema,
    defaultValues: buildTripFormValues(trip),
    onSubmit: async (values) => onSaved(await saveTrip(values)),
  });
  const isDeleting = deletion.isPending || deletion.isSuccess;

  return (
    <FormScreen
      title={title}
      headerVariant="close"
      headerAction={
        trip && (
          <IconButton
            icon={Trash}
            label={t('delete.action')}
            isDisabled={isOffline || isDeleting}
            onPress={deleteSheet.open}
          />
        )
      }
      schemaForm={schemaForm}
      submitLabel={t('form.submit')}
      confirmsDiscard={!isDeleting}
    >
      <DestinationsField options={options} />
      <TripDateFields options={options} />
      <FormTextField
        {...inputPresets.homeAmount}
        name="budgetAUD"
        nextFieldName="customName"
        label={t('form.budget')}
        hint={t('form.budgetHint')}
      />
      <FormTextField
        name="customName"
        label={t('form.name')}
        autoCapitalize="sentences"
        maxLength={options.maxNameLength}
        onSubmitEditing={schemaForm.submit}
      />
      {trip && (
        <ConfirmSheet
          isVisible={deleteSheet.isOpen}
          title={t('delete.title')}
          message={t('delete.message')}
          confirmLabel={t('delete.confirm')}
          isDestructive
          onConfirm={() =>
            deletion
              .mutateAsync(trip.id, {
                onSuccess: onDeleted,
              })
              .catch(showErrorToast)
          }
          onClose={deleteSheet.close}
        />
      )}
    </FormScreen>
  );
}
