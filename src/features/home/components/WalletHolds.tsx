import { useTranslation } from 'react-i18next';
import {
  Footnote,
  QueryContent,
  RowGroup,
  Section,
  SkeletonRows,
} from '../../../components';
import { formatMoney } from '../../../utils/money';
import { HoldRow } from '../../transactions';
import type { Wallet } from '../../wallets';
import { useHolds } from '../hooks/useHolds';

interface WalletHoldsProps {
  wallet: Wallet;
}

export function WalletHolds({ wallet }: WalletHoldsProps) {
  const { t } = useTranslation('walletDetail');
  const holdsQuery = useHolds(wallet.id);

  return (
    <Section
      title={t('holds.title', {
        amount: formatMoney(wallet.heldAmount, wallet.currency),
      })}
    >
      <QueryContent query={holdsQuery} skeleton={<SkeletonRows rowCount={1} />}>
        {(holds) => (
          <RowGroup>
            {holds.map((hold) => (
              <HoldRow key={hold.transactionId} hold={hold} />
            ))}
          </RowGroup>
        )}
      </QueryContent>
      <Footnote text={t('holds.explanation')} />
    </Section>
  );
}
