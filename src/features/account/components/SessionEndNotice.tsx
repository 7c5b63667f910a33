import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAuthentication } from '../../../api';
import { Notice } from '../../../components';
import { useAnnouncement } from '../../../hooks';
import { useTheme } from '../../../theme';

/** Explains a sign-out that has a SessionEndReason. Otherwise it renders nothing. */
export function SessionEndNotice() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { sessionEndReason: reason } = useAuthentication();
  const title = reason && t(`sessionEnd.${reason}.title`);
  useAnnouncement(title);

  return (
    reason && (
      // The opaque background keeps the Welcome screen's gradient from discolouring the notice.
      <View style={tw`rounded-control bg-background`}>
        <Notice
          color="warning"
          title={title}
          message={t(`sessionEnd.${reason}.message`)}
        />
      </View>
    )
  );
}
