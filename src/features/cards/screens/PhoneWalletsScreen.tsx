import { useTranslation } from 'react-i18next';
import { QueryContent, Screen } from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { findCardByType } from '../cardSelectors';
import { AddToWallet } from '../components/AddToWallet';
import { CancelledCardState } from '../components/CancelledCardState';
import { CardRow } from '../components/CardRow';
import { ProvisioningNotices } from '../components/ProvisioningNotices';
import { TokenList } from '../components/TokenList';
import { useCardTokens } from '../hooks/useCardTokens';
import { useCards } from '../hooks/useCards';
import type { Card } from '../hooks/useCards';

function CardWalletsScreen({ card }: { card: Card }) {
  const { t } = useTranslation('phoneWallets');
  const tokensQuery = useCardTokens(card.id);
  return (
    <Screen title={t('title')} query={tokensQuery}>
      <CardRow card={card} />
      <ProvisioningNotices card={card} />
      <AddToWallet card={card} />
      <TokenList query={tokensQuery} />
    </Screen>
  );
}

export function PhoneWalletsScreen({
  route,
}: StackScreenProps<'PhoneWallets'>) {
  const { t } = useTranslation('phoneWallets');
  const cardsQuery = useCards();
  const cardId = route.params?.cardId;
  const card =
    cardId === undefined
      ? findCardByType(cardsQuery.data, 'virtual')
      : cardsQuery.data?.find(({ id }) => id === cardId);

  return card ? (
    <CardWalletsScreen key={card.id} card={card} />
  ) : (
    <Screen title={t('title')} query={cardsQuery}>
      <QueryContent query={cardsQuery}>
        {() => <CancelledCardState />}
      </QueryContent>
    </Screen>
  );
}
