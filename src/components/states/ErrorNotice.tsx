import { View } from 'react-native';
import { describeError } from '../../api';
import { useAnnouncement } from '../../hooks';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: unknown;
}

/** Shows and announces why a request failed. Renders nothing if there is no error. */
export function ErrorNotice({ error }: ErrorNoticeProps) {
  const message = describeError(error);
  useAnnouncement(message);
  return message === undefined ? null : (
    <View role="alert">
      <Notice color="danger" message={message} />
    </View>
  );
}
