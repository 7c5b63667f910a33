import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../api';
import {
  AppText,
  IconBadge,
  ListRow,
  MoneyText,
  ProgressBar,
  RowAction,
} from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { getDailyLimitRemainder } from '../cardSelectors';
import type { Card } from '../hooks/useCards';

interface DailyLimitRowProps {
  card: Card;
}

export function DailyLimitRow({ card }: DailyLimitRowProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'dailyLimit' });
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { dailyLimitAUD } = card.controls;
  const remainderAUD = getDailyLimitRemainder(card);
  const rowProps = {
    title: t('title'),
    leading: <IconBadge icon={Gauge} color="accommodation" />,
    isDisabled: useIsOffline(),
    onPress: () => navigation.navigate('DailyLimit', { cardId: card.id }),
  };

  if (dailyLimitAUD === null) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('none')}
        trailing={<RowAction label={t('set')} />}
      />
    );
  }
  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={
          remainderAUD === null
            ? t('resetTime')
            : t('remainder', {
                amount: formatMoney(remainderAUD, HOME_CURRENCY),
              })
        }
        trailing={
          <MoneyText
            amount={dailyLimitAUD}
            currency={HOME_CURRENCY}
            color="accent"
          />
        }
      />
      {remainderAUD !== null && (
        <View style={tw`gap-2 pb-3`}>
          <ProgressBar
            color="accommodation"
            fraction={1 - Number(remainderAUD) / Number(dailyLimitAUD)}
          />
          <AppText variant="caption" color="text-muted">
            {t('resetTime')}
          </AppText>
        </View>
      )}
    </>
  );
}
