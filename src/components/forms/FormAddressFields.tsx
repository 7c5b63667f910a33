import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { STATE_OPTIONS } from './addressSchema';
import { FormSelectField } from './FormSelectField';
import { FormTextField } from './FormTextField';

/** Edits the form's `address` value, which `addressSchema` validates. */
export function FormAddressFields() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <>
      <FormTextField
        name="address.street"
        nextFieldName="address.suburb"
        label={t('address.street')}
        autoCapitalize="words"
        autoComplete="street-address"
        textContentType="streetAddressLine1"
      />
      <FormTextField
        name="address.suburb"
        nextFieldName="address.postcode"
        label={t('address.suburb')}
        autoCapitalize="words"
        autoComplete="postal-address-locality"
        textContentType="addressCity"
      />
      <View style={tw`flex-row gap-3`}>
        <View style={tw`flex-1`}>
          <FormSelectField
            name="address.state"
            label={t('address.state')}
            options={STATE_OPTIONS}
          />
        </View>
        <View style={tw`flex-1`}>
          <FormTextField
            name="address.postcode"
            label={t('address.postcode')}
            autoComplete="postal-code"
            keyboardType="number-pad"
          />
        </View>
      </View>
    </>
  );
}
