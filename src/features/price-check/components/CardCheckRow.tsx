import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow } from '../../../components';
import { HOME_CURRENCY } from '../../../utils/currencies';
import { formatDollars, formatMoney } from '../../../utils/money';
import { getDailyLimitRemainder, useSetCardFrozen } from '../../cards';
import type { CardCheck } from '../cardPrediction';
import { WarningRow } from './WarningRow';

/** Shows what blocks `card`, or else its daily limit. Renders nothing if it has neither. */
export function CardCheckRow({ card, blocker }: CardCheck) {
  const { t } = useTranslation('priceCheck', { keyPrefix: 'cards' });
  const navigation = useNavigation();
  const setCardFrozen = useSetCardFrozen();
  const { id: cardId, controls, type } = card;
  const remainderAUD = getDailyLimitRemainder(card);
  const allowance =
    remainderAUD === null
      ? t('dailyLimit', {
          amount: formatDollars(controls.dailyLimitAUD ?? '0'),
        })
      : t('remainder', { amount: formatMoney(remainderAUD, HOME_CURRENCY) });

  switch (blocker) {
    case 'card_frozen':
      return (
        <WarningRow
          icon={Snowflake}
          title={t(`frozen.${type}`)}
          subtitle={t('frozen.message')}
          actionLabel={t('frozen.action')}
          isActionPending={setCardFrozen.isPending}
          onActionPress={() =>
            setCardFrozen.mutate({ cardId, isFrozen: false })
          }
        />
      );
    case 'in_store_disabled':
      return (
        <WarningRow
          icon={Store}
          title={t('inStoreOff.title')}
          subtitle={t(`inStoreOff.${type}`)}
          actionLabel={t('change')}
          onActionPress={() => navigation.navigate('CardControls', { cardId })}
        />
      );
    case 'daily_limit_exceeded':
      return (
        <WarningRow
          icon={Gauge}
          title={t('overLimit.title')}
          subtitle={t(`overLimit.${type}`, { allowance })}
          actionLabel={t('change')}
          onActionPress={() => navigation.navigate('DailyLimit', { cardId })}
        />
      );
    case null:
      return (
        controls.dailyLimitAUD !== null && (
          <ListRow
            title={allowance}
            subtitle={t(`withinLimit.${type}`)}
            leading={<IconBadge icon={Gauge} color="accommodation" />}
          />
        )
      );
  }
}
