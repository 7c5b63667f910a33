import ListFilter from 'lucide-react-native/icons/list-filter';
import Shapes from 'lucide-react-native/icons/shapes';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { ChipRow, CurrencyFlag, IconBadge } from '../../../components';
import type { Option } from '../../../components';
import { getCurrencyName } from '../../../utils/currencies';
import { findWallet, sortByValue, useWallets } from '../../wallets';
import { CATEGORY_BADGES } from '../categories';
import type { TransactionFilters } from '../transactionFilters';
import type { Transaction } from '../types';
import { DateFilterChip } from './DateFilterChip';
import { FilterChip } from './FilterChip';

// The Type filter lists these states after the kinds.
const STATE_TYPES = ['pending', 'declined', 'reversed'] as const;

interface TransactionFilterChipsProps {
  filters: TransactionFilters;
  onChange: (filters: TransactionFilters) => void;
}

function isStateType(type: string | undefined): type is Transaction['state'] {
  return STATE_TYPES.some((state) => state === type);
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
  const walletOptions = sortByValue(wallets).map(({ currency }) => ({
    value: currency,
    label: currency,
    description: getCurrencyName(currency),
    leading: <CurrencyFlag currency={currency} />,
  }));
  const typeOptions = [
    ...buildOptions(t('kinds', { returnObjects: true })),
    ...STATE_TYPES.map((state) => ({
      value: state,
      label: t(`states.${state}`),
    })),
  ];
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
        options={typeOptions}
        value={filters.kind ?? filters.state}
        onChange={(type) =>
          onChange(
            isStateType(type)
              ? { ...filters, kind: undefined, state: type }
              : { ...filters, kind: type, state: undefined }
          )
        }
      />
      <FilterChip
        name="category"
        icon={Shapes}
        options={categoryOptions}
        value={filters.category}
        onChange={(category) => onChange({ ...filters, category })}
      />
      <DateFilterChip
        value={filters.dateRange}
        onChange={(dateRange) => onChange({ ...filters, dateRange })}
      />
      <FilterChip
        name="walletId"
        icon={Wallet}
        options={walletOptions}
        codeType="currency"
        value={wallets.find(({ id }) => id === filters.walletId)?.currency}
        onChange={(currency) =>
          onChange({
            ...filters,
            walletId: currency && findWallet(wallets, currency)?.id,
          })
        }
      />
    </ChipRow>
  );
}
