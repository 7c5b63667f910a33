import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup } from '../../../components';
import { useAutoTopUpSummary } from '../hooks/useAutoTopUpSummary';

export function AutoTopUpRow() {
  const { t } = useTranslation('autoTopUp');
  const navigation = useNavigation();
  const summary = useAutoTopUpSummary();
  const color = summary?.state === 'paused' ? 'warning' : undefined;

  return (
    <RowGroup>
      <ListRow
        title={t('title')}
        subtitle={summary?.text}
        subtitleColor={color}
        leading={<IconBadge icon={RefreshCw} color={color} />}
        onPress={() => navigation.navigate('AutoTopUp')}
      />
    </RowGroup>
  );
}
