import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { DiscardGuard, Notice, Screen, TextField } from '../../../components';
import { useAnnouncement } from '../../../hooks';
import type { StackScreenProps } from '../../../navigation/routes';
import { getTypingError, parseAmount } from '../../../utils/parseAmount';
import { MoneyActionButton } from '../../money-actions';
import { WalletAmountPanel } from '../../wallets';
import { ParticipantSection } from '../components/ParticipantSection';
import { RemainderPill } from '../components/RemainderPill';
import { useCreateSplitAction } from '../hooks/useCreateSplitAction';
import { useSplitDraft } from '../hooks/useSplitDraft';
import { useSplitLimits } from '../hooks/useSplitQueries';
import { buildSplitRequest } from '../splitDraft';
import type { SplitDraft } from '../splitDraft';
import { validateSplitDraft } from '../validateSplitDraft';

export function CreateSplitScreen({
  navigation,
  route,
}: StackScreenProps<'CreateSplit'>) {
  const { t } = useTranslation('splits');
  const { data: limits } = useSplitLimits();
  const createAction = useCreateSplitAction((split) =>
    navigation.replace('SplitDetail', { splitId: split.id })
  );
  const editor = useSplitDraft(route.params, createAction.clearError);
  const titleInputRef = useRef<TextInput>(null);
  const [submittedDraft, setSubmittedDraft] = useState<SplitDraft>();

  const { draft, updateDraft } = editor;
  const { isLocked } = createAction;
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
    if (errors === null) {
      createAction.submit(buildSplitRequest(draft));
    } else if (errors.title !== undefined) {
      // The field can be scrolled out of view, above a long list of participants.
      titleInputRef.current?.focus();
    }
  }

  return (
    <Screen
      title={t('newSplit')}
      headerVariant="close"
      footer={
        <>
          {draft.mode === 'custom' && <RemainderPill draft={draft} />}
          {footerError !== undefined && (
            <Notice color="danger" message={footerError} />
          )}
          <MoneyActionButton
            action={createAction}
            label={t('create.submit')}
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
        isDisabled={isLocked}
        onAmountTextChange={(totalText) => updateDraft({ totalText })}
        onCurrencyChange={(currency) => updateDraft({ currency })}
      />
      <TextField
        ref={titleInputRef}
        label={t('create.titleLabel')}
        placeholder={t('create.titlePlaceholder')}
        value={draft.title}
        error={visibleErrors?.title}
        maxLength={limits?.maxTitleLength}
        returnKeyType="done"
        readOnly={isLocked}
        onChangeText={(title) => updateDraft({ title })}
      />
      <ParticipantSection
        editor={editor}
        shareErrors={visibleErrors?.shares}
        isDisabled={isLocked}
      />
      <DiscardGuard hasUnsavedInput={editor.isDirty && !isLocked} />
    </Screen>
  );
}
