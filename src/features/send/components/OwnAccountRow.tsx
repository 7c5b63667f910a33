import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowAction } from '../../../components';
import { describePayeeAccount } from '../payeeSelectors';
import type { Payee } from '../payeeSelectors';

interface OwnAccountRowProps {
  payee: Payee | null;
}

export function OwnAccountRow({ payee }: OwnAccountRowProps) {
  const { t } = useTranslation(['withdraw', 'common']);
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('account.title')}
      subtitle={payee ? describePayeeAccount(payee) : t('account.addHint')}
      leading={<IconBadge icon={Landmark} />}
      trailing={
        payee ? <RowAction label={t('common:actions.change')} /> : undefined
      }
      onPress={() => navigation.navigate('OwnAccount')}
    />
  );
}
