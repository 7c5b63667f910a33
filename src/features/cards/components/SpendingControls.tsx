import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Gauge from 'lucide-react-native/icons/gauge';
import Globe from 'lucide-react-native/icons/globe';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import {
  IconBadge,
  ListRow,
  MoneyText,
  RowAction,
  RowGroup,
  Section,
} from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import type { Card } from '../hooks/useCards';
import { ControlSwitchRow } from './ControlSwitchRow';

interface SpendingControlsProps {
  card: Card;
}

export function SpendingControls({ card }: SpendingControlsProps) {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { dailyLimitAUD } = card.controls;

  return (
    <Section title={t('controls.spendingTitle')}>
      <RowGroup>
        <ControlSwitchRow
          card={card}
          controlName="isOnlineEnabled"
          title={t('controls.online')}
          subtitle={t('controls.onlineSubtitle')}
          leading={<IconBadge icon={Globe} />}
        />
        <ControlSwitchRow
          card={card}
          controlName="isInStoreEnabled"
          title={t('controls.inStore')}
          subtitle={t('controls.inStoreSubtitle')}
          leading={<IconBadge icon={Store} color="food" />}
        />
        <ControlSwitchRow
          card={card}
          controlName="isAtmEnabled"
          title={t('controls.atm')}
          subtitle={t('controls.atmSubtitle')}
          leading={<IconBadge icon={Banknote} color="success" />}
        />
        <ListRow
          title={t('dailyLimit.title')}
          subtitle={t(
            dailyLimitAUD === null ? 'dailyLimit.none' : 'dailyLimit.resetTime'
          )}
          leading={<IconBadge icon={Gauge} color="accommodation" />}
          trailing={
            dailyLimitAUD === null ? (
              <RowAction label={t('dailyLimit.set')} />
            ) : (
              <MoneyText
                amount={dailyLimitAUD}
                currency={HOME_CURRENCY}
                color="accent"
              />
            )
          }
          isDisabled={isOffline}
          onPress={() => navigation.navigate('DailyLimit', { cardId: card.id })}
        />
      </RowGroup>
    </Section>
  );
}
