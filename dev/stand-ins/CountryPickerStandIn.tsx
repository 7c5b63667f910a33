import { CountryFlag, OptionSheet } from '../../src/components';
import type { CountryPickerProps } from '../../src/services';
import { getCountryName } from '../../src/utils/countries';

const SAMPLE_COUNTRY_CODES = [
  'FJ',
  'FR',
  'ID',
  'IT',
  'JP',
  'JO',
  'MX',
  'NZ',
  'TH',
  'GB',
  'US',
  'VN',
];

export function CountryPickerStandIn({
  isVisible,
  onPick,
  onClose,
}: CountryPickerProps) {
  const options = SAMPLE_COUNTRY_CODES.map((countryCode) => ({
    value: countryCode,
    label: getCountryName(countryCode),
    leading: <CountryFlag countryCode={countryCode} />,
  }));
  return (
    <OptionSheet
      isVisible={isVisible}
      title="Country"
      options={options}
      onSelect={onPick}
      onClose={onClose}
    />
  );
}
