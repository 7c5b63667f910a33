import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import {
  IconBadge,
  ListRow,
  RowAction,
  RowGroup,
  SwitchRow,
} from '../../../components';
import { formatDollars } from '../../../utils/money';
import { useDeleteLowBalanceRule } from '../hooks/useLowBalanceRule';
import type { LowBalanceRule } from '../hooks/useLowBalanceRule';

interface LowBalanceAlertRowsProps {
  rule: LowBalanceRule;
}

export function LowBalanceAlertRows({ rule }: LowBalanceAlertRowsProps) {
  const { t } = useTranslation(['autoTopUp', 'common']);
  const navigation = useNavigation();
  const deletion = useDeleteLowBalanceRule();
  const isDisabled = useIsOffline() || deletion.isPending;

  function openForm(): void {
    navigation.navigate('EditLowBalanceAlert', { rule });
  }

  return (
    <RowGroup>
      <SwitchRow
        title={t('alert.title')}
        subtitle={t('alert.subtitle')}
        leading={<IconBadge icon={Bell} />}
        isOn={rule.threshold !== null}
        isDisabled={isDisabled}
        onChange={(isOn) => (isOn ? openForm() : deletion.mutate())}
      />
      {rule.threshold !== null && (
        <ListRow
          title={t('alert.threshold', {
            threshold: formatDollars(rule.threshold),
          })}
          trailing={<RowAction label={t('common:actions.change')} />}
          isDisabled={isDisabled}
          onPress={openForm}
        />
      )}
    </RowGroup>
  );
}
