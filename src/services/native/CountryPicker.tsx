import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import CountryPickerModal from 'react-native-country-picker-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, fonts } from '../../theme';
import type { CountryPickerProps } from '../viewTypes';

const THEME = {
  backgroundColor: colors.background,
  onBackgroundTextColor: colors.text,
  primaryColorVariant: colors.border,
  filterPlaceholderTextColor: colors['text-muted'],
  fontFamily: fonts.regular,
};

export function CountryPicker({
  isVisible,
  onPick,
  onClose,
}: CountryPickerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!isVisible) {
    return null;
  }

  // The library's modal respects the safe area on iOS only.
  const { top, bottom } =
    Platform.OS === 'android' ? insets : { top: 0, bottom: 0 };
  // The library reads this prop, but its types omit it.
  const closeButtonProps = { closeButtonStyle: { marginTop: top } };

  // React 19 ignores the library's default props. Without `withEmoji` it fetches flags online.
  return (
    <CountryPickerModal
      visible
      withModal
      withCloseButton
      withEmoji
      withFlag
      withFlagButton
      withFilter
      countryCode="AU"
      excludeCountries={['AU']}
      theme={THEME}
      renderFlagButton={() => null}
      modalProps={{ animationType: 'slide' }}
      filterProps={{
        placeholder: t('searchCountries'),
        style: {
          flex: 1,
          height: 48,
          marginTop: top,
          color: colors.text,
          fontFamily: fonts.regular,
        },
      }}
      flatListProps={
        { contentContainerStyle: { paddingBottom: bottom } } as never
      }
      onSelect={(country) => onPick(country.cca2)}
      onClose={onClose}
      {...closeButtonProps}
    />
  );
}
