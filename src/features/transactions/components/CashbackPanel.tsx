import { useNavigation } from '@react-navigation/native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { IconBadge, ListRow, Surface } from '../../../components';
import { tw } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatShortDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';

interface CashbackPanelProps {
  cashback: Schemas['TransactionCashback'];
}

export function CashbackPanel({ cashback }: CashbackPanelProps) {
  const { t } = useTranslation('transactionDetail');
  const navigation = useNavigation();
  const isReversed = cashback.state === 'reversed';

  return (
    <Surface style={tw.style('py-1.5', !isReversed && 'bg-success/8')}>
      <ListRow
        title={t(isReversed ? 'cashback.reversedTitle' : 'cashback.title', {
          amount: formatMoney(cashback.amountAUD, HOME_CURRENCY),
        })}
        subtitle={t(`cashback.${cashback.state}`, {
          date: formatShortDate(cashback.payableOn),
        })}
        leading={
          <IconBadge
            icon={BadgePercent}
            color={isReversed ? 'text-muted' : 'success'}
          />
        }
        onPress={() => navigation.navigate('Cashback')}
      />
    </Surface>
  );
}
