import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WalletCurrency } from '../../../api';
import {
  EmptyState,
  QueryContent,
  RowGroup,
  SearchField,
  Section,
  SkeletonRows,
} from '../../../components';
import { useTheme } from '../../../theme';
import { useWallets } from '../hooks/useWallets';
import { partitionWallets, searchWallets } from '../walletSelectors';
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
  const { t } = useTranslation('wallets');
  const { tw } = useTheme();
  const walletsQuery = useWallets();
  const [searchText, setSearchText] = useState('');

  function renderRows(wallets: Wallet[]) {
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

  function renderWallets(wallets: Wallet[]) {
    const matchingWallets = searchWallets(wallets, searchText);
    if (matchingWallets.length === 0) {
      return (
        <EmptyState
          icon={Globe}
          title={t('noMatch.title')}
          message={t('noMatch.message')}
        />
      );
    }
    const { fundedWallets, emptyWallets } = partitionWallets(matchingWallets);
    return (
      <>
        {fundedWallets.length > 0 && renderRows(fundedWallets)}
        <RateAgeCaption
          values={fundedWallets}
          query={walletsQuery}
          style={tw`px-4`}
        />
        {fundedWallets.length > 0 && searchText === '' && fundedWalletsAction}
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
        placeholder={t('search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryContent
        query={walletsQuery}
        skeleton={<SkeletonRows rowCount={9} />}
      >
        {renderWallets}
      </QueryContent>
    </>
  );
}
