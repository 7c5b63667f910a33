import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import {
  CountryFlag,
  FieldLayout,
  IconBadge,
  IconButton,
  ListRow,
} from '../../../components';
import { useDisclosure } from '../../../hooks';
import { useServices } from '../../../services';
import { useTheme } from '../../../theme';
import { getCountryName } from '../../../utils/countries';
import { resolveTimeZone } from '../timeZones';
import type { TripFormValues } from '../tripSchema';
import type { TripFormOptions } from '../types';

const FLAG_SIZE = 32;

interface DestinationsFieldProps {
  options: TripFormOptions;
}

/** Edits the form's `countries`, and keeps its `timeZone` among their time zones. */
export function DestinationsField({ options }: DestinationsFieldProps) {
  const { t } = useTranslation('trips');
  const { tw } = useTheme();
  const { CountryPicker } = useServices().views;
  const picker = useDisclosure();
  const { control, getValues, setValue } = useFormContext<TripFormValues>();
  const { field, fieldState, formState } = useController({
    control,
    name: 'countries',
  });
  const countries = field.value;

  function setCountries(newCountries: string[]): void {
    field.onChange(newCountries);
    setValue(
      'timeZone',
      resolveTimeZone(options.destinations, newCountries, getValues('timeZone'))
    );
  }

  function handleAddPress(): void {
    Keyboard.dismiss();
    picker.open();
  }

  return (
    <FieldLayout label={t('form.countries')} error={fieldState.error?.message}>
      <View style={tw`flex-1 pl-3.5 pr-0.5`}>
        {countries.map((country) => (
          <ListRow
            key={country}
            title={getCountryName(country)}
            leading={<CountryFlag countryCode={country} size={FLAG_SIZE} />}
            trailing={
              <IconButton
                variant="plain"
                icon={X}
                label={t('form.removeCountry', {
                  name: getCountryName(country),
                })}
                isDisabled={formState.isSubmitting}
                onPress={() =>
                  setCountries(countries.filter((other) => other !== country))
                }
              />
            }
          />
        ))}
        {countries.length < options.maxCountryCount && (
          <ListRow
            title={t('form.addCountry')}
            titleColor="accent"
            leading={<IconBadge icon={Plus} size={FLAG_SIZE} />}
            trailing={null}
            isDisabled={formState.isSubmitting}
            onPress={handleAddPress}
          />
        )}
      </View>
      <CountryPicker
        isVisible={picker.isOpen}
        onPick={(country) =>
          setCountries([...new Set([...countries, country])])
        }
        onClose={picker.close}
      />
    </FieldLayout>
  );
}
