import { useIsFocused } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  Button,
  ScreenHeader,
  ThemedStatusBar,
} from '../../../components';
import { useAnnouncement } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services';
import { ThemeContext, themes, useTheme } from '../../../theme';
import { Viewfinder } from '../components/Viewfinder';
import { useCameraPermission } from '../hooks/useCameraPermission';
import { useCodeScan } from '../hooks/useCodeScan';
import { CameraDeniedScreen } from './CameraDeniedScreen';

export function ScanCodeScreen({ navigation }: StackScreenProps<'ScanCode'>) {
  const { t } = useTranslation('paymentCodes');
  const { tw } = useTheme();
  const { CodeScanner } = useServices().views;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { data: isGranted, isPending, refetch } = useCameraPermission();
  const { isCodeUnknown, handleScan } = useCodeScan((request) =>
    navigation.replace('SendByCode', request)
  );
  useAnnouncement(isCodeUnknown ? t('scan.unknownTitle') : undefined);

  if (!isPending && !isGranted) {
    return (
      <CameraDeniedScreen
        onSendToMobile={() => navigation.popTo('Send')}
        onRetry={refetch}
      />
    );
  }
  return (
    <View style={tw`flex-1 bg-black`}>
      <ThemeContext value={themes.dark}>
        {isFocused && <ThemedStatusBar />}
        <View style={StyleSheet.absoluteFill}>
          {isGranted && isFocused && <CodeScanner onScan={handleScan} />}
        </View>
        <View style={[tw`bg-black/60`, { paddingTop: insets.top }]}>
          <ScreenHeader title={t('scan.title')} headerVariant="close" />
        </View>
        <Viewfinder color={isCodeUnknown ? 'warning' : 'white'} />
      </ThemeContext>
      <View
        style={[
          tw`rounded-t-3xl bg-background`,
          { paddingBottom: insets.bottom },
        ]}
      >
        <View style={tw`gap-1 px-5 pb-4 pt-5`}>
          <AppText
            variant="button"
            color={isCodeUnknown ? 'warning' : 'text'}
            style={tw`text-center`}
          >
            {t(isCodeUnknown ? 'scan.unknownTitle' : 'scan.instruction')}
          </AppText>
          <AppText
            variant="caption"
            color="text-muted"
            style={tw`mb-3 text-center`}
          >
            {t(isCodeUnknown ? 'scan.unknownMessage' : 'scan.reassurance')}
          </AppText>
          <Button
            label={t('myCode.title')}
            variant="secondary"
            icon={QrCode}
            onPress={() => navigation.navigate('MyCode')}
          />
        </View>
      </View>
    </View>
  );
}
