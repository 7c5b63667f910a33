import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import { IconBadge, ListRow, RowGroup } from '../../../components';

export function WithdrawRow() {
  const { t } = useTranslation('wallets');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <RowGroup>
      <ListRow
        title={t('withdraw')}
        subtitle={t('withdrawHint')}
        leading={<IconBadge icon={Landmark} />}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('Withdraw')}
      />
    </RowGroup>
  );
}
