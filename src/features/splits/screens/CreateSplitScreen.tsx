import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DiscardGuard,
  Notice,
  Screen,
  TextField,
} from '../../../components';
import { useAnnouncement } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { getTypingError, parseAmount } from '../../../utils/parseAmount';
import { WalletAmountPanel } from '../../wallets';
import { ParticipantSection } from '../components/ParticipantSection';
import { RemainderPill } from '../components/RemainderPill';
import { useSplitDraft } from '../hooks/useSplitDraft';
import { useSplitLimits } from '../hooks/useSplitQueries';
import {
  buildSplitRequest,
  computeRemainder,
  hasInvalidShare,
} from '../splitDraft';
import type { SplitDraft } from '../splitDraft';
import { validateSplitDraft } from '../validateSplitDraft';

export function CreateSplitScreen({
  navigation,
  route,
}: StackScreenProps<'CreateSplit'>) {
  const { t } = useTranslation('splits');
  const { data: limits } = useSplitLimits();
  const isFocused = useIsFocused();
  const editor = useSplitDraft(route.params);
  const [submitCount, setSubmitCount] = useState(0);
  const [submittedDraft, setSubmittedDraft] = useState<SplitDraft>();

  const { draft, updateDraft } = editor;
  const errors = validateSplitDraft(draft, limits);
  const visibleErrors = submittedDraft ? errors : null;
  // The next edit hides `footerError`, so that the footer leaves room for the fields.
  const footerError =
    submittedDraft === draft ? errors?.participants : undefined;
  const totalError =
    visibleErrors?.total ??
    getTypingError(parseAmount(draft.totalText, draft.currency));
  useAnnouncement(footerError);

  function handleSubmit(): void {
    setSubmittedDraft(draft);
    setSubmitCount(submitCount + 1);
    if (errors === null) {
      navigation.navigate('SplitReview', {
        request: buildSplitRequest(draft, limits?.maxNameLength),
      });
    }
  }

  return (
    <Screen
      title={t('newSplit')}
      headerVariant="close"
      submitCount={submitCount}
      footer={
        <>
          {draft.mode === 'custom' && (
            <RemainderPill
              remainder={computeRemainder(draft)}
              currency={draft.currency}
              hasInvalidShare={hasInvalidShare(draft)}
            />
          )}
          {footerError !== undefined && (
            <Notice color="danger" message={footerError} />
          )}
          <Button
            label={t('create.submit')}
            requiresConnection
            onPress={handleSubmit}
          />
        </>
      }
    >
      <WalletAmountPanel
        label={t('create.total')}
        currency={draft.currency}
        amountText={draft.totalText}
        error={totalError}
        showsBalance={false}
        onAmountTextChange={(totalText) => updateDraft({ totalText })}
        onCurrencyChange={(currency) => updateDraft({ currency })}
      />
      <TextField
        label={t('create.titleLabel')}
        placeholder={t('create.titlePlaceholder')}
        value={draft.title}
        error={visibleErrors?.title}
        maxLength={limits?.maxTitleLength}
        returnKeyType="done"
        onChangeText={(title) => updateDraft({ title })}
      />
      <ParticipantSection editor={editor} shareErrors={visibleErrors?.shares} />
      <DiscardGuard hasUnsavedInput={editor.isDirty && isFocused} />
    </Screen>
  );
}
