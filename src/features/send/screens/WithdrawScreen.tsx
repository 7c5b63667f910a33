import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WalletCurrency } from '../../../api';
import {
  Button,
  DetailRow,
  EmptyState,
  Notice,
  QueryContent,
  RowGroup,
  Screen,
  Section,
  SkeletonRows,
  TextField,
  inputPresets,
} from '../../../components';
import { useErrorAfterTyping } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatMoney } from '../../../utils/money';
import {
  NegativeBalanceNotice,
  findWallet,
  sortByValue,
  useWallets,
} from '../../wallets';
import { OwnAccountRow } from '../components/OwnAccountRow';
import { WalletCheckbox } from '../components/WalletCheckbox';
import { useOwnAccount } from '../hooks/useOwnAccount';
import { hasBalance, parseSelection } from '../withdrawalSelection';

export function WithdrawScreen({
  navigation,
  route,
}: StackScreenProps<'Withdraw'>) {
  const { t } = useTranslation(['withdraw', 'wallets']);
  const walletsQuery = useWallets();
  const accountQuery = useOwnAccount();
  // Each is undefined for "everything", which follows the balances as they change.
  const [currencies, setCurrencies] = useState(route.params?.currencies);
  const [audAmountText, setAudAmountText] = useState<string>();

  const wallets = sortByValue(walletsQuery.data?.filter(hasBalance) ?? []);
  const selectedWallets = wallets.filter(
    ({ currency }) => currencies?.includes(currency) ?? true
  );
  const selectedAudWallet = findWallet(selectedWallets, HOME_CURRENCY);
  const { selection, totalAUD, audError } = parseSelection(
    selectedWallets,
    audAmountText
  );
  const shownAudError = useErrorAfterTyping(audError, audAmountText ?? '');
  const payee = accountQuery.data?.payee;

  function toggleWallet(currency: WalletCurrency): void {
    const selected = selectedWallets.map((wallet) => wallet.currency);
    setCurrencies(
      selected.includes(currency)
        ? selected.filter((other) => other !== currency)
        : [...selected, currency]
    );
  }

  function handleContinue(): void {
    if (selection && payee) {
      navigation.navigate('WithdrawReview', { selection, payee });
    } else if (selection) {
      navigation.navigate('OwnAccount', { selection });
    }
  }

  function renderForm() {
    if (wallets.length === 0) {
      return (
        <EmptyState
          icon={Landmark}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      );
    }
    return (
      <Section title={t('wallets.title')}>
        <RowGroup>
          {wallets.map((wallet) => (
            <WalletCheckbox
              key={wallet.id}
              wallet={wallet}
              isChecked={selectedWallets.includes(wallet)}
              onPress={() => toggleWallet(wallet.currency)}
            />
          ))}
        </RowGroup>
        {selectedAudWallet && (
          <TextField
            label={t('wallets.audAmount')}
            hint={t('wallets.audAmountHint')}
            error={shownAudError}
            value={audAmountText ?? selectedAudWallet.balance}
            {...inputPresets.homeAmount}
            selectTextOnFocus
            onChangeText={setAudAmountText}
          />
        )}
      </Section>
    );
  }

  return (
    <Screen
      title={t('title')}
      headerVariant="close"
      query={walletsQuery}
      footer={
        wallets.length > 0 && (
          <>
            {totalAUD && (
              <DetailRow
                label={t('wallets.total')}
                value={t('wallets:approximately', {
                  amount: formatMoney(totalAUD, HOME_CURRENCY),
                })}
              />
            )}
            <Button
              label={t(payee === null ? 'account.add' : 'wallets.submit')}
              isDisabled={selection === undefined || payee === undefined}
              requiresConnection
              onPress={handleContinue}
            />
          </>
        )
      }
    >
      <Notice message={t('australiaOnly')} />
      <NegativeBalanceNotice
        wallet={findWallet(walletsQuery.data, HOME_CURRENCY)}
      />
      <QueryContent
        query={accountQuery}
        skeleton={<SkeletonRows rowCount={1} />}
      >
        {(ownAccount) => (
          <RowGroup>
            <OwnAccountRow payee={ownAccount.payee} />
          </RowGroup>
        )}
      </QueryContent>
      <QueryContent query={walletsQuery}>{renderForm}</QueryContent>
    </Screen>
  );
}
