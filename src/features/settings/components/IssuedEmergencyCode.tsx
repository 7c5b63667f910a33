import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api';
import {
  AppText,
  BrandPanel,
  Button,
  Screen,
  ScreenIntro,
  Wordmark,
  useCopySecret,
} from '../../../components';
import { useAnnouncement, useCaptureBlock } from '../../../hooks';
import { useServices } from '../../../services';
import { useTheme } from '../../../theme';
import { useCurrentUser } from '../../account';

interface IssuedEmergencyCodeProps {
  emergencyCode: Schemas['EmergencyCode'];
  onDone: () => void;
}

export function IssuedEmergencyCode({
  emergencyCode: { code, pageUrl },
  onDone,
}: IssuedEmergencyCodeProps) {
  const { t } = useTranslation(['security', 'common']);
  const { tw } = useTheme();
  const { legalName } = useCurrentUser();
  const { textSharer } = useServices();
  const copySecret = useCopySecret();
  // `message` includes the freeze page's URL, because the code is entered there.
  const message = t('emergencyCode.issued.sharedText', {
    name: legalName,
    code,
    pageUrl,
  });
  useCaptureBlock();
  useAnnouncement(t('emergencyCode.issued.title'));

  return (
    <Screen
      title={t('emergencyCode.title')}
      headerVariant="plain"
      footer={
        <Button label={t('emergencyCode.issued.saved')} onPress={onDone} />
      }
    >
      <ScreenIntro
        title={t('emergencyCode.issued.title')}
        message={t('emergencyCode.issued.message')}
      />
      <BrandPanel style={tw`gap-5`}>
        <Wordmark />
        <AppText
          variant="title"
          aria-label={[...code].join(' ')}
          style={tw`tabular-nums`}
        >
          {code.replace(/-/g, '  ')}
        </AppText>
        <View>
          <AppText variant="caption">
            {t('emergencyCode.issued.pageLabel')}
          </AppText>
          <AppText>{pageUrl}</AppText>
        </View>
      </BrandPanel>
      <View style={tw`flex-row flex-wrap gap-3`}>
        <View style={tw`grow`}>
          <Button
            label={t('common:actions.copy')}
            variant="secondary"
            icon={Copy}
            onPress={() => copySecret(message)}
          />
        </View>
        <View style={tw`grow`}>
          <Button
            label={t('emergencyCode.issued.share')}
            variant="secondary"
            icon={Share2}
            onPress={() =>
              textSharer.shareText(message).catch(() => copySecret(message))
            }
          />
        </View>
      </View>
    </Screen>
  );
}
