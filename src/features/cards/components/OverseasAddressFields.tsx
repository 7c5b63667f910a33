import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField, PickerField } from '../../../components';
import { useDisclosure } from '../../../hooks';
import { useServices } from '../../../services';
import { useTheme } from '../../../theme';
import { getCountryName } from '../../../utils/countries';

export function OverseasAddressFields() {
  const { t } = useTranslation(['cards', 'common']);
  const { tw } = useTheme();
  const { CountryPicker } = useServices().views;
  const picker = useDisclosure();
  const { field, fieldState, formState } = useController({
    name: 'address.country',
  });

  return (
    <>
      <PickerField
        label={t('overseas.country')}
        valueText={field.value ? getCountryName(field.value) : undefined}
        error={fieldState.error?.message}
        isDisabled={formState.isSubmitting}
        onPress={picker.open}
      />
      <CountryPicker
        isVisible={picker.isOpen}
        onPick={field.onChange}
        onClose={picker.close}
      />
      <FormTextField
        name="address.hotel"
        nextFieldName="address.street"
        label={t('overseas.hotel')}
        hint={t('overseas.hotelHint')}
        autoCapitalize="words"
      />
      <FormTextField
        name="address.street"
        nextFieldName="address.suburb"
        label={t('common:address.street')}
        autoCapitalize="words"
      />
      <FormTextField
        name="address.suburb"
        nextFieldName="address.state"
        label={t('overseas.city')}
        autoCapitalize="words"
      />
      <View style={tw`flex-row gap-3`}>
        <View style={tw`flex-1`}>
          <FormTextField
            name="address.state"
            nextFieldName="address.postcode"
            label={t('overseas.region')}
            hint={t('overseas.optional')}
            autoCapitalize="words"
          />
        </View>
        <View style={tw`flex-1`}>
          <FormTextField
            name="address.postcode"
            label={t('common:address.postcode')}
            hint={t('overseas.optional')}
            autoCapitalize="characters"
          />
        </View>
      </View>
    </>
  );
}
