import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api';
import type { Schemas } from '../../../api';
import { AppText, IconBadge, ListRow, SwitchRow } from '../../../components';
import { useUpdateNotificationPreference } from '../hooks/useNotificationPreferences';
import { CATEGORY_BADGES } from '../notificationBadges';

interface PreferenceRowProps {
  preference: Schemas['NotificationPreference'];
}

export function PreferenceRow({ preference }: PreferenceRowProps) {
  const { t } = useTranslation('notifications');
  const isOffline = useIsOffline();
  const update = useUpdateNotificationPreference();
  const { category, canMute } = preference;
  const { isMuted } = update.isPending ? update.variables : preference;
  const rowProps = {
    title: t(`categories.${category}.title`),
    subtitle: t(`categories.${category}.description`),
    leading: <IconBadge {...CATEGORY_BADGES[category]} />,
  };

  if (!canMute) {
    return (
      <ListRow
        {...rowProps}
        trailing={
          <AppText variant="caption" color="text-muted">
            {t('preferences.alwaysOn')}
          </AppText>
        }
      />
    );
  }
  return (
    <SwitchRow
      {...rowProps}
      isOn={!isMuted}
      isDisabled={isOffline}
      onChange={(isOn) => update.mutate({ category, isMuted: !isOn })}
    />
  );
}
