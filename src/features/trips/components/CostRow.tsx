import { useNavigation } from '@react-navigation/native';
import { ListRow, MoneyText } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { getCostSubtitle, getOwnAmountAUD, isDeposit } from '../costLabels';
import type { Cost } from '../types';
import { CostBadge } from './CostBadge';

interface CostRowProps {
  cost: Cost;
}

export function CostRow({ cost }: CostRowProps) {
  const navigation = useNavigation();
  const { id, source, expenseId, currency, costAUD } = cost;
  const ownAmountAUD = getOwnAmountAUD(cost);
  const isOnlyDeposit = isDeposit(cost) && ownAmountAUD.eq(cost.depositAUD);
  // A part that is still on hold is not in the total, so it is not in the amount either.
  const amountAUD = isOnlyDeposit ? cost.depositAUD : costAUD;
  const isWholePrice = ownAmountAUD.gt(0) && amountAUD === cost.priceAUD;

  function buildPressHandler() {
    if (source === 'purchase') {
      return () =>
        navigation.navigate('TransactionDetail', { transactionId: id });
    }
    if (source === 'split') {
      return () => navigation.navigate('SplitDetail', { splitId: id });
    }
    return expenseId === null
      ? undefined
      : () => navigation.navigate('ExpenseDetail', { expenseId });
  }

  return (
    <ListRow
      title={cost.title}
      maxTitleLines={2}
      subtitle={getCostSubtitle(cost)}
      leading={<CostBadge cost={cost} />}
      trailing={
        <>
          <MoneyText
            amount={amountAUD}
            currency={HOME_CURRENCY}
            color={isOnlyDeposit || ownAmountAUD.eq(0) ? 'text-muted' : 'text'}
          />
          {isWholePrice && currency !== HOME_CURRENCY && (
            <MoneyText
              amount={cost.localAmount}
              currency={currency}
              variant="caption"
              color="text-muted"
            />
          )}
        </>
      }
      onPress={buildPressHandler()}
    />
  );
}
