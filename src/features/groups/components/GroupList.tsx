import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import {
  Avatar,
  DebtAmount,
  IconBadge,
  ListRow,
  RowGroup,
  Section,
} from '../../../components';
import type { Group } from '../types';

interface GroupListProps {
  groups: Group[];
}

export function GroupList({ groups }: GroupListProps) {
  const { t } = useTranslation(['groups', 'expenses', 'splits']);
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <Section title={t('overview.groups')}>
      <RowGroup>
        {groups.map(({ id, name, members, myBalanceAUD }) => (
          <ListRow
            key={id}
            title={name}
            maxTitleLines={2}
            subtitle={t('splits:people', { count: members.length })}
            leading={<Avatar name={name} />}
            trailing={<DebtAmount balanceAUD={myBalanceAUD} />}
            onPress={() => navigation.navigate('Group', { groupId: id })}
          />
        ))}
        {groups.length === 0 && (
          <ListRow
            title={t('overview.start')}
            subtitle={t('overview.startHint')}
            leading={<IconBadge icon={Users} />}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('CreateGroup')}
          />
        )}
        <ListRow
          title={t('expenses:personal.title')}
          subtitle={t('expenses:personal.hint')}
          leading={<IconBadge icon={User} color="text-muted" />}
          onPress={() => navigation.navigate('PersonalExpenses')}
        />
      </RowGroup>
    </Section>
  );
}
