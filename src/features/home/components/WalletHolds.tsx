import { useTranslation } from 'react-i18next';
import {
  Footnote,
  QueryContent,
  RowGroup,
  Section,
  SkeletonRows,
} from '../../../components';
import { formatMoney } from '../../../utils/money';
import { HoldRow, groupHoldsByPurchase } from '../../transactions';
import type { Wallet } from '../../wallets';
import { useHolds } from '../hooks/useHolds';

interface WalletHoldsProps {
  wallet: Wallet;
}

export function WalletHolds({ wallet }: WalletHoldsProps) {
  const { t } = useTranslation('walletDetail');
  const holdsQuery = useHolds();

  return (
    <Section
      title={t('holds.title', {
        amount: formatMoney(wallet.heldAmount, wallet.currency),
      })}
    >
      <QueryContent query={holdsQuery} skeleton={<SkeletonRows rowCount={1} />}>
        {(holds) => (
          <RowGroup>
            {groupHoldsByPurchase(holds, wallet.id).map((item) => (
              <HoldRow key={item.hold.transactionId} {...item} />
            ))}
          </RowGroup>
        )}
      </QueryContent>
      <Footnote text={t('holds.explanation')} />
    </Section>
  );
}
