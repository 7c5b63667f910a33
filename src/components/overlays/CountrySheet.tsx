import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CountryPickerProps } from '../../services';
import { getCountryName, sortByCountryName } from '../../utils/countries';
import { CountryFlag } from '../graphics/CountryFlag';
import { OptionSheet } from './OptionSheet';

const HOME_COUNTRY_CODE = 'AU';

interface CountrySheetProps extends CountryPickerProps {
  countryCodes: readonly string[];
}

/** Lists `countryCodes` by name, without Australia. */
export function CountrySheet({
  countryCodes,
  onPick,
  ...sheetProps
}: CountrySheetProps) {
  const { t } = useTranslation();
  const options = useMemo(
    () =>
      sortByCountryName(countryCodes)
        .filter((countryCode) => countryCode !== HOME_COUNTRY_CODE)
        .map((countryCode) => ({
          value: countryCode,
          label: getCountryName(countryCode),
          leading: <CountryFlag countryCode={countryCode} />,
        })),
    [countryCodes]
  );
  return (
    <OptionSheet
      {...sheetProps}
      title={t('chooseCountry')}
      codeType="country"
      options={options}
      onSelect={onPick}
    />
  );
}
