import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, MoneyRow, RowGroup } from '../../../components';
import { tw } from '../../../theme';
import { usePricing } from '../../account';
import { CardThumbnail } from './CardThumbnail';

export function OrderSummary() {
  const { t } = useTranslation('cards', { keyPrefix: 'order' });
  const feeAmount = usePricing().data?.fees.physicalCardAUD;
  return (
    <View style={tw`pt-2`}>
      <RowGroup>
        <ListRow
          title={t('productName')}
          subtitle={t('productDescription')}
          leading={<CardThumbnail type="physical" />}
        />
        {feeAmount !== undefined && (
          <MoneyRow label={t('fee')} amount={feeAmount} />
        )}
      </RowGroup>
    </View>
  );
}
