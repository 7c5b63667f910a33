import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, RowGroup, useCopyText } from '../../../components';
import { useTheme } from '../../../theme';

interface CardholderNameRowProps {
  name: string;
}

/** The name for a checkout or a wallet, for which the revealed card image has no space. */
export function CardholderNameRow({ name }: CardholderNameRowProps) {
  const { t } = useTranslation('cards');
  const { colors, tw } = useTheme();
  const copyText = useCopyText();
  return (
    <View style={tw`mt-3`}>
      <RowGroup>
        <ListRow
          title={name}
          subtitle={t('reveal.name')}
          trailing={<Copy size={16} color={colors['text-muted']} />}
          onPress={() => copyText(name)}
        />
      </RowGroup>
    </View>
  );
}
