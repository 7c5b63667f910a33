import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField, FormSelectField } from '../../../components';
import { formatIsoDate } from '../../../utils/dates';
import { listTimeZoneOptions } from '../timeZones';
import type { TripFormValues } from '../tripSchema';
import type { TripFormOptions } from '../types';

interface TripDateFieldsProps {
  options: TripFormOptions;
}

function getEndDateBounds(startDate: string, maxDayCount: number) {
  if (startDate === '') {
    return {};
  }
  const maxDate = formatIsoDate(addDays(parseISO(startDate), maxDayCount - 1));
  return { initialDate: startDate, minDate: startDate, maxDate };
}

export function TripDateFields({ options }: TripDateFieldsProps) {
  const { t } = useTranslation('trips');
  const { control } = useFormContext<TripFormValues>();
  const [countries, startDate] = useWatch({
    control,
    name: ['countries', 'startDate'],
  });
  const timeZoneOptions = listTimeZoneOptions(options.destinations, countries);

  return (
    <>
      <FormDateField name="startDate" label={t('form.startDate')} />
      <FormDateField
        name="endDate"
        label={t('form.endDate')}
        {...getEndDateBounds(startDate, options.maxDayCount)}
      />
      {timeZoneOptions.length > 1 && (
        <FormSelectField
          name="timeZone"
          label={t('form.timeZone')}
          hint={t('form.timeZoneHint')}
          options={timeZoneOptions}
        />
      )}
    </>
  );
}
