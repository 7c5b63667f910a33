import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Surface,
  Touchable,
  useCopyText,
} from '../../../components';
import { useTheme } from '../../../theme';
import type { OfferDetail } from '../types';

interface RedemptionPanelProps {
  offer: OfferDetail;
}

export function RedemptionPanel({
  offer: { code, partner, url },
}: RedemptionPanelProps) {
  const { t } = useTranslation(['offers', 'common']);
  const { colors, tw } = useTheme();
  const navigation = useNavigation();
  const copyText = useCopyText();

  return (
    <Surface style={tw`gap-3`}>
      {code === null ? (
        <AppText variant="paragraph" color="text-muted">
          {t('detail.noCode')}
        </AppText>
      ) : (
        <Touchable
          aria-label={t('detail.copyCode', { code })}
          onPress={() => copyText(code)}
          style={tw`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 rounded-control border border-dashed border-accent bg-accent-tint px-4 py-2.5`}
        >
          <View style={tw`shrink`}>
            <AppText variant="caption" color="text-muted">
              {t('detail.code')}
            </AppText>
            <AppText variant="title" style={tw`text-xl tracking-wider`}>
              {code}
            </AppText>
          </View>
          <View style={tw`flex-row items-center gap-1.5`}>
            <Copy size={18} color={colors.accent} />
            <AppText variant="label" color="accent">
              {t('common:actions.copy')}
            </AppText>
          </View>
        </Touchable>
      )}
      {url !== null && (
        <Button
          label={t('detail.openLink')}
          icon={Globe}
          requiresConnection
          onPress={() => navigation.navigate('OfferWebsite', { partner, url })}
        />
      )}
    </Surface>
  );
}
