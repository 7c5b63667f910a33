import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import type { Schemas } from '../../../api';
import {
  CurrencyFlag,
  Footnote,
  IconBadge,
  ListRow,
  RowAction,
  RowGroup,
  Section,
} from '../../../components';
import { useTheme } from '../../../theme';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import { HoldRow, groupHoldsByPurchase } from '../../transactions';
import { RateAgeCaption } from '../../wallets';
import type { RateQueryState } from '../../wallets';
import type { TripDetail } from '../types';
import { CashRows } from './CashRows';
import { DebtRows } from './DebtRows';

interface WrapUpChecklistProps {
  trip: TripDetail;
  wrapUp: Schemas['TripWrapUp'];
  query: RateQueryState;
}

export function WrapUpChecklist({ trip, wrapUp, query }: WrapUpChecklistProps) {
  const { t } = useTranslation(['tripProgress', 'wallets']);
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  function renderWallet({ currency, balance, balanceAUD }: Schemas['Wallet']) {
    return (
      <ListRow
        key={currency}
        title={t('wrapUp.leftover', { amount: formatMoney(balance, currency) })}
        subtitle={t('wallets:approximately', {
          amount: formatMoney(balanceAUD, HOME_CURRENCY),
        })}
        leading={<CurrencyFlag currency={currency} />}
        trailing={<RowAction label={t('wrapUp.swap')} />}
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

  return (
    <>
      <Section title={t('wrapUp.title')}>
        <RowGroup>
          <DebtRows wrapUp={wrapUp} />
          <CashRows trip={trip} />
          {wrapUp.leftoverWallets.map(renderWallet)}
          <ListRow
            title={t('wrapUp.export')}
            subtitle={t('wrapUp.exportHint')}
            leading={<IconBadge icon={FileText} />}
            onPress={() => navigation.navigate('ExpenseExport', { trip })}
          />
        </RowGroup>
        <RateAgeCaption
          values={wrapUp.leftoverWallets}
          query={query}
          style={tw`px-4`}
        />
      </Section>
      {wrapUp.openHolds.length > 0 && (
        <Section title={t('wrapUp.holds')}>
          <RowGroup>
            {groupHoldsByPurchase(wrapUp.openHolds).map((item) => (
              <HoldRow key={item.hold.transactionId} {...item} />
            ))}
          </RowGroup>
          <Footnote text={t('wrapUp.holdsHint')} />
        </Section>
      )}
    </>
  );
}
