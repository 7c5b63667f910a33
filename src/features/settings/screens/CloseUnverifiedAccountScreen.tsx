import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import {
  Footnote,
  QueryContent,
  Screen,
  StatusMessage,
} from '../../../components';
import { useCurrentUser } from '../../account';
import { MoneyActionButton } from '../../money-actions';
import { BlockerNotice } from '../components/BlockerNotice';
import { useCloseAccountAction } from '../hooks/useCloseAccountAction';
import { useClosurePreview } from '../hooks/useClosurePreview';

/** A closure in one step, because an unverified account has no money and no cards. */
export function CloseUnverifiedAccountScreen() {
  const { t } = useTranslation('accountClosure');
  const { email } = useCurrentUser();
  const previewQuery = useClosurePreview();
  const closeAction = useCloseAccountAction();
  const preview = previewQuery.data;

  return (
    <Screen
      title={t('title')}
      query={previewQuery}
      footer={
        <MoneyActionButton
          action={closeAction}
          label={t('review.submit')}
          variant="danger"
          isDisabled={preview?.blockers.length !== 0}
          onPress={() =>
            preview &&
            closeAction.submit({ outcomeToken: preview.outcomeToken })
          }
        />
      }
    >
      <QueryContent query={previewQuery}>
        {({ blockers }) => (
          <>
            <StatusMessage
              icon={UserX}
              color="danger"
              title={t('review.finalTitle')}
              message={t('unverifiedMessage', { email })}
            />
            {blockers.map((blocker) => (
              <BlockerNotice key={blocker.code} blocker={blocker} />
            ))}
            <Footnote text={t('effects.retention')} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
