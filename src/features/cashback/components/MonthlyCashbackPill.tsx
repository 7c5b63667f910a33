import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Pill, Touchable } from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { formatCashbackRate } from '../formatCashbackRate';
import { useCashbackSummary } from '../hooks/useCashback';

/** Opens Cash back. Until the user has earned any, it shows the rate instead of a zero. */
export function MonthlyCashbackPill() {
  const { t } = useTranslation('cashback');
  const { tw } = useTheme();
  const navigation = useNavigation();
  const summary = useCashbackSummary().data;
  if (summary === undefined) {
    return null;
  }

  const label = Big(summary.lifetimeAUD).gt(0)
    ? t('pill.earned', {
        amount: formatMoney(summary.thisMonthAUD, HOME_CURRENCY),
      })
    : t('pill.offer', { rate: formatCashbackRate(summary.rate) });
  return (
    <Touchable
      onPress={() => navigation.navigate('Cashback')}
      style={tw`-mb-2 -mt-1 min-h-11 justify-center self-center py-2`}
    >
      <Pill label={label} color="success" />
    </Touchable>
  );
}
