import { CommonActions, useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBadge, ListRow, RowAction } from '../../../components';
import { useTheme } from '../../../theme';
import type { ChecklistItem } from '../tripChecklist';

const BADGES = {
  emergencyCode: { icon: LifeBuoy, color: 'danger' },
  physicalCard: { icon: Truck, color: 'warning' },
  phoneWallet: { icon: SmartphoneNfc, color: 'accent' },
  localMoney: { icon: ArrowLeftRight, color: 'accommodation' },
  autoTopUp: { icon: RefreshCw, color: 'transport' },
} as const;

interface ChecklistRowProps {
  item: ChecklistItem;
}

export function ChecklistRow({ item }: ChecklistRowProps) {
  const { t } = useTranslation('tripProgress', { keyPrefix: 'checklist' });
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { name, route, actionLabel } = item;

  return (
    <ListRow
      title={t(`${name}.title`)}
      subtitle={item.status}
      subtitleColor={item.isWarning ? 'warning' : undefined}
      leading={<IconBadge {...BADGES[name]} />}
      trailing={
        item.isDone ? (
          <View role="img" aria-label={t('done')}>
            <CircleCheck size={24} color={colors.success} />
          </View>
        ) : (
          actionLabel && <RowAction label={actionLabel} />
        )
      }
      onPress={() =>
        navigation.dispatch(CommonActions.navigate(route.name, route.params))
      }
    />
  );
}
