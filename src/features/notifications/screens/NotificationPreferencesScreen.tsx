import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import {
  AppText,
  Notice,
  PermissionNotice,
  QueryContent,
  RowGroup,
  Screen,
  SkeletonRows,
} from '../../../components';
import { useTheme } from '../../../theme';
import { PreferenceRow } from '../components/PreferenceRow';
import { PushPermissionPrompt } from '../components/PushPermissionPrompt';
import { useNotificationPreferences } from '../hooks/useNotificationPreferences';
import { usePushPermission } from '../hooks/usePushPermission';

export function NotificationPreferencesScreen() {
  const { t } = useTranslation('notifications');
  const { tw } = useTheme();
  const preferencesQuery = useNotificationPreferences();
  const permission = usePushPermission();

  return (
    <Screen title={t('preferences.title')} query={preferencesQuery}>
      <PushPermissionPrompt />
      {permission === 'denied' && (
        <PermissionNotice
          title={t('preferences.denied.title')}
          message={t('preferences.denied.message')}
        />
      )}
      {permission === 'granted' && Platform.OS === 'android' && (
        <Notice message={t('preferences.androidDelay')} />
      )}
      <QueryContent
        query={preferencesQuery}
        skeleton={<SkeletonRows rowCount={7} />}
      >
        {(preferences) => (
          <>
            <RowGroup>
              {preferences.map((preference) => (
                <PreferenceRow
                  key={preference.category}
                  preference={preference}
                />
              ))}
            </RowGroup>
            <AppText variant="caption" color="text-muted" style={tw`px-4`}>
              {t('preferences.mutedNote')} {t('preferences.fallbackNote')}
            </AppText>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
