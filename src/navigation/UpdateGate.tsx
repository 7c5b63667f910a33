import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useState } from 'react';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useIsUpdateRequired } from '../api';
import {
  AppText,
  Button,
  StandaloneScreen,
  StatusMessage,
} from '../components';
import { useServices } from '../services';
import { useTheme } from '../theme';
import { buildPublicUrl } from '../utils/deepLinks';

function UpdateScreen() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { server } = useServices();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  function openPage(path: string): void {
    const url = buildPublicUrl(server.apiUrl, path);
    setFailedUrl(null);
    Linking.openURL(url).catch(() => setFailedUrl(url));
  }

  return (
    <StandaloneScreen>
      <StatusMessage
        icon={CircleArrowUp}
        title={t('update.title')}
        message={t('update.message')}
      />
      {failedUrl && (
        <AppText role="alert" color="danger" selectable style={tw`text-center`}>
          {t('update.openFailed', { url: failedUrl })}
        </AppText>
      )}
      <Button label={t('update.action')} onPress={() => openPage('download')} />
      {/* A user who cannot download the update must still be able to stop a lost card. */}
      <Button
        label={t('update.freeze')}
        variant="secondary"
        icon={Snowflake}
        onPress={() => openPage('freeze')}
      />
      <AppText variant="caption" color="text-muted" style={tw`text-center`}>
        {t('update.version', { version: server.appVersion })}
      </AppText>
    </StandaloneScreen>
  );
}

/**
 * Unmounts `children` while the server rejects this version, which stops their requests and the
 * live connection. The login, queued expenses and unresolved money actions stay stored.
 */
export function UpdateGate({ children }: PropsWithChildren) {
  return useIsUpdateRequired() ? <UpdateScreen /> : children;
}
