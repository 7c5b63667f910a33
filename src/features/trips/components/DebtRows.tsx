import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import Check from 'lucide-react-native/icons/check';
import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api';
import { IconBadge, ListRow } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { DEBT_COLORS, getDebtStatus } from '../../../utils/debts';
import { formatMoney } from '../../../utils/money';
import { formatList } from '../../../utils/text';

interface DebtRowProps {
  title: string;
  names: string[];
  /** Positive if the user is owed money. */
  balance: Big;
  currency: string;
  onPress: () => void;
}

function DebtRow({ title, names, balance, currency, onPress }: DebtRowProps) {
  const { t } = useTranslation('tripProgress', { keyPrefix: 'wrapUp' });
  const values = {
    names: formatList(names),
    amount: formatMoney(balance.abs(), currency),
  };
  return (
    <ListRow
      title={title}
      maxTitleLines={2}
      subtitle={
        balance.gt(0)
          ? t('owesYou', { ...values, count: names.length })
          : t('youOwe', values)
      }
      leading={
        <IconBadge
          icon={Handshake}
          color={DEBT_COLORS[getDebtStatus(balance)]}
        />
      }
      onPress={onPress}
    />
  );
}

interface DebtRowsProps {
  wrapUp: Schemas['TripWrapUp'];
}

/** One row for each of a trip's unsettled groups and splits, or one that says there are none. */
export function DebtRows({ wrapUp }: DebtRowsProps) {
  const { t } = useTranslation('tripProgress', { keyPrefix: 'wrapUp' });
  const navigation = useNavigation();

  function renderGroup({
    groupId,
    groupName,
    names,
    balanceAUD,
  }: Schemas['UnsettledGroup']) {
    return (
      <DebtRow
        key={groupId}
        title={t('settleUp', { groupName })}
        names={names}
        balance={Big(balanceAUD)}
        currency={HOME_CURRENCY}
        onPress={() => navigation.navigate('SettleUp', { groupId })}
      />
    );
  }

  function renderSplit(
    { splitId, title, names, currency }: Schemas['UnsettledSplit'],
    balance: Big
  ) {
    return (
      <DebtRow
        key={splitId}
        title={title}
        names={names}
        balance={balance}
        currency={currency}
        onPress={() => navigation.navigate('SplitDetail', { splitId })}
      />
    );
  }

  const rows = [
    ...wrapUp.groupBalances.map(renderGroup),
    ...wrapUp.splitsToPay.map((split) =>
      renderSplit(split, Big(split.amount).neg())
    ),
    ...wrapUp.splitsToCollect.map((split) =>
      renderSplit(split, Big(split.amount))
    ),
  ];
  return rows.length > 0 ? (
    rows
  ) : (
    <ListRow
      title={t('settled')}
      subtitle={t('settledHint')}
      leading={<IconBadge icon={Check} color="success" />}
    />
  );
}
