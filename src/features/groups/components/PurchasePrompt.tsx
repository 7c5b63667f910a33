import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, Surface } from '../../../components';
import { useTheme } from '../../../theme';
import { formatShortDate } from '../../../utils/dates';
import { useShareablePurchases } from '../hooks/useShareablePurchases';

interface PurchasePromptProps {
  groupId: string;
}

export function PurchasePrompt({ groupId }: PurchasePromptProps) {
  const { t } = useTranslation('expenses');
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { suggestedPurchases } = useShareablePurchases(groupId);
  const oldestPurchase = suggestedPurchases.at(-1);
  if (oldestPurchase === undefined) {
    return null;
  }
  const { createdAt } = oldestPurchase;
  return (
    <Surface style={tw`bg-accent-tint py-1.5`}>
      <ListRow
        title={t('purchases.prompt', { count: suggestedPurchases.length })}
        subtitle={
          isToday(createdAt)
            ? t('purchases.promptHintToday')
            : t('purchases.promptHint', { date: formatShortDate(createdAt) })
        }
        leading={<IconBadge icon={CreditCard} />}
        onPress={() => navigation.navigate('SharePurchases', { groupId })}
      />
    </Surface>
  );
}
