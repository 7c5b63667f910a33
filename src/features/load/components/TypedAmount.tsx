import { View } from 'react-native';
import { AppText, useFittedFontSize } from '../../../components';
import { useAnnouncement } from '../../../hooks';
import { fonts, useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatDollars, formatSpokenMoney } from '../../../utils/money';

const MAX_FONT_SIZE = 56;
const SUFFIX = ` ${HOME_CURRENCY}`;
const SUFFIX_SCALE = 0.4;

interface TypedAmountProps {
  amountText: string;
  isInvalid: boolean;
}

/** Shows a partial amount such as "$1,250.5", which LargeAmount would pad to two decimals. */
export function TypedAmount({ amountText, isInvalid }: TypedAmountProps) {
  const { tw } = useTheme();
  const displayText = amountText.replace(/^\d+/, formatDollars);
  const spokenText = formatSpokenMoney(amountText, HOME_CURRENCY);
  const { fontSize, onLayout } = useFittedFontSize(
    displayText.length + SUFFIX.length * SUFFIX_SCALE,
    MAX_FONT_SIZE
  );
  useAnnouncement(spokenText);

  const suffixStyle = {
    fontFamily: fonts.semibold,
    fontSize: fontSize * SUFFIX_SCALE,
    letterSpacing: 0,
  };
  return (
    <View onLayout={onLayout} style={tw`min-h-17 justify-center`}>
      <AppText
        variant="amount"
        color={isInvalid ? 'danger' : 'text'}
        aria-label={spokenText}
        allowFontScaling={false}
        numberOfLines={1}
        style={[tw`text-center`, { fontSize }]}
      >
        {displayText}
        <AppText
          variant="amount"
          color="text-muted"
          allowFontScaling={false}
          style={suffixStyle}
        >
          {SUFFIX}
        </AppText>
      </AppText>
    </View>
  );
}
