import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Shapes from 'lucide-react-native/icons/shapes';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { ChipRow, CurrencyFlag, IconBadge } from '../../../components';
import type { Option } from '../../../components';
import { getCurrencyName } from '../../../utils/currencies';
import { sortByValue, useWallets } from '../../wallets';
import { CATEGORY_BADGES } from '../categories';
import type { TransactionFilters } from '../transactionFilters';
import { FilterChip } from './FilterChip';

interface TransactionFilterChipsProps {
  filters: TransactionFilters;
  onChange: (filters: TransactionFilters) => void;
}

function buildOptions<Value extends string>(
  labelsByValue: Record<Value, string>
): Option<Value>[] {
  return (Object.keys(labelsByValue) as Value[]).map((value) => ({
    value,
    label: labelsByValue[value],
  }));
}

export function TransactionFilterChips({
  filters,
  onChange,
}: TransactionFilterChipsProps) {
  const { t } = useTranslation('transactions');
  const { data: wallets = [] } = useWallets();
  const walletOptions = sortByValue(wallets).map(({ id, currency }) => ({
    value: id,
    label: currency,
    description: getCurrencyName(currency),
    leading: <CurrencyFlag currency={currency} />,
  }));
  const categoryOptions = buildOptions(
    t('categories', { returnObjects: true })
  ).map((option) => ({
    ...option,
    leading: <IconBadge {...CATEGORY_BADGES[option.value]} />,
  }));

  return (
    <ChipRow>
      <FilterChip
        name="kind"
        icon={ListFilter}
        options={buildOptions(t('kinds', { returnObjects: true }))}
        value={filters.kind}
        onChange={(kind) => onChange({ ...filters, kind })}
      />
      <FilterChip
        name="category"
        icon={Shapes}
        options={categoryOptions}
        value={filters.category}
        onChange={(category) => onChange({ ...filters, category })}
      />
      <FilterChip
        name="period"
        icon={Calendar}
        options={buildOptions(t('periods', { returnObjects: true }))}
        value={filters.period}
        onChange={(period) => onChange({ ...filters, period })}
      />
      <FilterChip
        name="state"
        icon={CircleCheck}
        options={buildOptions(t('states', { returnObjects: true }))}
        value={filters.state}
        onChange={(state) => onChange({ ...filters, state })}
      />
      <FilterChip
        name="walletId"
        icon={Wallet}
        options={walletOptions}
        value={filters.walletId}
        onChange={(walletId) => onChange({ ...filters, walletId })}
      />
    </ChipRow>
  );
}
