import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { IconBadge, SwitchRow } from '../../../components';
import type { Card } from '../hooks/useCards';
import { useSetCardFrozen } from '../hooks/useSetCardFrozen';

interface FreezeRowProps {
  card: Card;
}

export function FreezeRow({ card }: FreezeRowProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'freeze' });
  const isOffline = useIsOffline();
  const setCardFrozen = useSetCardFrozen();
  const isFrozen = card.state === 'frozen';

  return (
    <SwitchRow
      title={t('title')}
      subtitle={t(isFrozen ? 'frozenSubtitle' : 'activeSubtitle')}
      leading={<IconBadge icon={Snowflake} />}
      isOn={isFrozen}
      isDisabled={isOffline || setCardFrozen.isPending}
      onChange={(isOn) =>
        setCardFrozen.mutate({ cardId: card.id, isFrozen: isOn })
      }
    />
  );
}
