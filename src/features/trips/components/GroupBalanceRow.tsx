import { useNavigation } from '@react-navigation/native';
import type { Schemas } from '../../../api';
import { Avatar, DebtAmount, ListRow } from '../../../components';

interface GroupBalanceRowProps {
  balance: Schemas['GroupBalance'];
}

export function GroupBalanceRow({ balance }: GroupBalanceRowProps) {
  const navigation = useNavigation();
  const { groupId, groupName, balanceAUD } = balance;
  return (
    <ListRow
      title={groupName}
      maxTitleLines={2}
      leading={<Avatar name={groupName} />}
      trailing={<DebtAmount balanceAUD={balanceAUD} />}
      onPress={() => navigation.navigate('Group', { groupId })}
    />
  );
}
