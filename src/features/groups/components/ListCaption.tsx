import { View } from 'react-native';
import { AppText, MoneyText } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';

interface ListCaptionProps {
  title: string;
  totalAUD?: string;
}

/** The heading of a day's expenses, or of the queued ones. */
export function ListCaption({ title, totalAUD }: ListCaptionProps) {
  const { tw } = useTheme();

  return (
    <View style={tw`flex-row flex-wrap justify-between gap-x-3 px-1 pb-2 pt-1`}>
      <AppText role="heading" variant="label" color="text-muted">
        {title}
      </AppText>
      {totalAUD !== undefined && (
        <MoneyText
          variant="label"
          color="text-muted"
          amount={totalAUD}
          currency={HOME_CURRENCY}
        />
      )}
    </View>
  );
}
