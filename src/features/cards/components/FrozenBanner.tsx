import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components';
import { addOpacity, useTheme } from '../../../theme';
import { useCard } from '../hooks/useCards';

interface FrozenBannerProps {
  cardId: string;
}

/** Renders nothing unless the server has confirmed that the card is frozen. */
export function FrozenBanner({ cardId }: FrozenBannerProps) {
  const { t } = useTranslation('secureCard');
  const { colors, tints, tw } = useTheme();
  const card = useCard(cardId);
  if (card?.state !== 'frozen' || card.last4 === null) {
    return null;
  }
  return (
    <View
      style={[
        tw`flex-row items-center gap-2.5 rounded-control px-3.5 py-3`,
        { backgroundColor: addOpacity(tints.accent, 0.12) },
      ]}
    >
      <Snowflake size={18} color={colors.accent} />
      <AppText variant="badge" color="accent" style={tw`flex-1`}>
        {t('frozen', { last4: card.last4 })}
      </AppText>
    </View>
  );
}
