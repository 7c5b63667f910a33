import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WalletCurrency } from '../../../api';
import {
  EmptyState,
  NoCodeMatch,
  QueryContent,
  RowGroup,
  SearchField,
  Section,
  SkeletonRows,
} from '../../../components';
import { useTheme } from '../../../theme';
import { getCurrencyName } from '../../../utils/currencies';
import { isBlankSearch } from '../../../utils/pickerSearch';
import { useWallets } from '../hooks/useWallets';
import { hasMoney, partitionWallets, searchWallets } from '../walletSelectors';
import type { Wallet } from '../walletSelectors';
import { RateAgeCaption } from './RateAgeCaption';
import { WalletRow } from './WalletRow';

interface SearchableWalletListProps {
  onSelect: (currency: WalletCurrency) => void;
  /** Shown below the wallets that have money, except during a search. */
  fundedWalletsAction?: ReactNode;
}

export function SearchableWalletList({
  onSelect,
  fundedWalletsAction,
}: SearchableWalletListProps) {
  const { t } = useTranslation(['wallets', 'common']);
  const { tw } = useTheme();
  const walletsQuery = useWallets();
  const [searchText, setSearchText] = useState('');

  function renderRows(wallets: readonly Wallet[]) {
    return (
      <RowGroup>
        {wallets.map((wallet) => (
          <WalletRow
            key={wallet.id}
            wallet={wallet}
            onPress={() => onSelect(wallet.currency)}
          />
        ))}
      </RowGroup>
    );
  }

  function renderRateAge(wallets: readonly Wallet[]) {
    return (
      <RateAgeCaption
        values={wallets.filter(hasMoney)}
        query={walletsQuery}
        style={tw`px-4`}
      />
    );
  }

  function renderMatches(wallets: Wallet[]) {
    const { matchingWallets, currencyWithoutWallet } = searchWallets(
      wallets,
      searchText
    );
    if (currencyWithoutWallet) {
      return (
        <EmptyState
          icon={CreditCard}
          title={t('noWallet.title', { currency: currencyWithoutWallet })}
          message={t('noWallet.message', {
            name: getCurrencyName(currencyWithoutWallet),
          })}
        />
      );
    }
    if (matchingWallets.length === 0) {
      return <NoCodeMatch codeType="currency" />;
    }
    return (
      <>
        {renderRows(matchingWallets)}
        {renderRateAge(matchingWallets)}
      </>
    );
  }

  function renderAllWallets(wallets: Wallet[]) {
    const { fundedWallets, emptyWallets } = partitionWallets(wallets);
    return (
      <>
        {fundedWallets.length > 0 && renderRows(fundedWallets)}
        {renderRateAge(fundedWallets)}
        {fundedWallets.length > 0 && fundedWalletsAction}
        {emptyWallets.length > 0 && (
          <Section title={t('emptyWalletsTitle')}>
            {renderRows(emptyWallets)}
          </Section>
        )}
      </>
    );
  }

  return (
    <>
      <SearchField
        placeholder={t('common:codeSearch.currency.placeholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryContent
        query={walletsQuery}
        skeleton={<SkeletonRows rowCount={9} />}
      >
        {isBlankSearch(searchText) ? renderAllWallets : renderMatches}
      </QueryContent>
    </>
  );
}
