import { CountryCodeList } from 'react-native-country-picker-modal';
import { CountrySheet } from '../../components';
import type { CountryPickerProps } from '../viewTypes';

/** The library supplies only the countries: its own search lacks names such as "UK" and "Bali". */
export function CountryPicker(props: CountryPickerProps) {
  return <CountrySheet {...props} countryCodes={CountryCodeList} />;
}
