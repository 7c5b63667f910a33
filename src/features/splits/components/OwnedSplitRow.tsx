import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { AppText, IconBadge, ListRow, MoneyText } from '../../../components';
import { formatRelativeDay } from '../../../utils/dates';
import { describePeople, getSplitStatus } from '../splitStatus';
import type { Split } from '../types';

interface OwnedSplitRowProps {
  split: Split;
}

export function OwnedSplitRow({ split }: OwnedSplitRowProps) {
  const { t } = useTranslation('splits');
  const navigation = useNavigation();
  const status = getSplitStatus(split);

  return (
    <ListRow
      title={split.title}
      maxTitleLines={2}
      subtitle={t('peopleAndDate', {
        people: describePeople(split),
        date: formatRelativeDay(split.createdAt),
      })}
      leading={
        <IconBadge
          icon={Users}
          color={split.state === 'open' ? 'accent' : 'text-muted'}
        />
      }
      trailing={
        <>
          <MoneyText amount={split.total} currency={split.currency} />
          <AppText variant="caption" color={status.color}>
            {status.label}
          </AppText>
        </>
      }
      onPress={() => navigation.navigate('SplitDetail', { splitId: split.id })}
    />
  );
}
