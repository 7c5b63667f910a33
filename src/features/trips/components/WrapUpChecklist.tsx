import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import type { Schemas } from '../../../api';
import {
  CurrencyFlag,
  IconBadge,
  ListRow,
  MoneyText,
  RowAction,
} from '../../../components';
import { tw } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { HoldRow, groupHoldsByPurchase } from '../../transactions';
import { RateAgeCaption } from '../../wallets';
import type { RateQueryState } from '../../wallets';
import { GroupBalanceRow } from './GroupBalanceRow';
import { WrapUpSection } from './WrapUpSection';

const SPLIT_COLORS = { toPay: 'warning', toCollect: 'accent' } as const;

interface WrapUpChecklistProps {
  wrapUp: Schemas['TripWrapUp'];
  query: RateQueryState;
}

export function WrapUpChecklist({ wrapUp, query }: WrapUpChecklistProps) {
  const { t } = useTranslation(['trips', 'wallets']);
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  function renderWallet({ currency, balance, balanceAUD }: Schemas['Wallet']) {
    return (
      <ListRow
        key={currency}
        title={formatMoney(balance, currency)}
        subtitle={t('wallets:approximately', {
          amount: formatMoney(balanceAUD, HOME_CURRENCY),
        })}
        leading={<CurrencyFlag currency={currency} />}
        trailing={<RowAction label={t('wrapUp.leftovers.action')} />}
        isDisabled={isOffline}
        onPress={() =>
          navigation.navigate('Swap', {
            fromCurrency: currency,
            toCurrency: HOME_CURRENCY,
            sellAmount: balance,
          })
        }
      />
    );
  }

  function renderSplit(
    { splitId, title, amount, currency }: Schemas['UnsettledSplit'],
    direction: keyof typeof SPLIT_COLORS
  ) {
    return (
      <ListRow
        key={splitId}
        title={title}
        subtitle={t(`wrapUp.splits.${direction}`)}
        leading={<IconBadge icon={Users} color={SPLIT_COLORS[direction]} />}
        trailing={<MoneyText amount={amount} currency={currency} />}
        onPress={() => navigation.navigate('SplitDetail', { splitId })}
      />
    );
  }

  return (
    <>
      <WrapUpSection
        title={t('wrapUp.leftovers.title')}
        rows={wrapUp.leftoverWallets.map(renderWallet)}
        emptyMessage={t('wrapUp.leftovers.empty')}
        hint={t('wrapUp.leftovers.hint')}
      />
      <RateAgeCaption
        values={wrapUp.leftoverWallets}
        query={query}
        style={tw`px-4`}
      />
      <WrapUpSection
        title={t('wrapUp.splits.title')}
        rows={[
          ...wrapUp.groupBalances.map((balance) => (
            <GroupBalanceRow key={balance.groupId} balance={balance} />
          )),
          ...wrapUp.splitsToPay.map((split) => renderSplit(split, 'toPay')),
          ...wrapUp.splitsToCollect.map((split) =>
            renderSplit(split, 'toCollect')
          ),
        ]}
        emptyMessage={t('wrapUp.splits.empty')}
      />
      <WrapUpSection
        title={t('wrapUp.holds.title')}
        rows={groupHoldsByPurchase(wrapUp.openHolds).map((item) => (
          <HoldRow key={item.hold.transactionId} {...item} />
        ))}
        emptyMessage={t('wrapUp.holds.empty')}
        hint={t('wrapUp.holds.hint')}
      />
    </>
  );
}
