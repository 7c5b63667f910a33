import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FlatListProps } from 'react-native';
import CountryList from 'react-native-country-picker-modal';
import type { Country } from 'react-native-country-picker-modal';
import {
  BottomSheet,
  CountryFlag,
  ListRow,
  SearchField,
} from '../../components';
import { useTheme } from '../../theme';
import { getCountryName } from '../../utils/countries';
import type { CountryPickerProps } from '../viewTypes';

/** The library supplies the countries and their search. Its own modal would cover the app lock. */
export function CountryPicker({
  isVisible,
  onPick,
  onClose,
}: CountryPickerProps) {
  const { t } = useTranslation();
  const { colors, tw } = useTheme();

  function handlePick(countryCode: string): void {
    onPick(countryCode);
    onClose();
  }

  // The library's rows have a fixed height, no role and emoji flags.
  const listProps: Omit<FlatListProps<Country>, 'data'> = {
    renderItem: ({ item: { cca2: countryCode } }) => (
      <ListRow
        title={getCountryName(countryCode)}
        leading={<CountryFlag countryCode={countryCode} />}
        trailing={null}
        onPress={() => handlePick(countryCode)}
      />
    ),
    getItemLayout: undefined,
    ItemSeparatorComponent: null,
    keyboardDismissMode: 'on-drag',
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('chooseCountry')}
      isFullHeight
      isScrollable={false}
      onClose={onClose}
    >
      {/* React 19 ignores the library's default props. Without `withEmoji` it fetches online. */}
      <CountryList
        withEmoji
        withFilter
        withModal={false}
        countryCode="AU"
        excludeCountries={['AU']}
        theme={{ backgroundColor: colors.background }}
        flatListProps={listProps as FlatListProps<Country>}
        renderCountryFilter={({ value = '', onChangeText }) => (
          <View style={tw`flex-1 pb-2`}>
            <SearchField
              placeholder={t('searchCountries')}
              value={value}
              onChangeText={(text) => onChangeText?.(text)}
            />
          </View>
        )}
      />
    </BottomSheet>
  );
}
