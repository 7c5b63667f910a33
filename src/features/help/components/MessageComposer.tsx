import type { UseMutationResult } from '@tanstack/react-query';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppTextInput,
  CameraDeniedNotice,
  DiscardGuard,
  ErrorNotice,
  FileSourceButtons,
  IconButton,
  Notice,
  PickedFileList,
  usePickFile,
} from '../../../components';
import { useDisclosure } from '../../../hooks';
import type { PickedFile } from '../../../services';
import { useTheme } from '../../../theme';
import { useMessageDraft } from '../hooks/useMessageDraft';
import { useMessageLimits } from '../hooks/useSupportContact';
import type { MessageContent } from '../types';
import { SendButton } from './SendButton';

interface MessageComposerProps<Result> {
  draftId: string;
  sendMessage: UseMutationResult<Result, Error, MessageContent>;
  /** Not called if the user left the screen during the upload. */
  onSent?: (result: Result) => void;
}

/** Keeps its text and files until the server has accepted them. */
export function MessageComposer<Result>({
  draftId,
  sendMessage: { error, isPending, mutateAsync },
  onSent,
}: MessageComposerProps<Result>) {
  const { t } = useTranslation('messages', { keyPrefix: 'composer' });
  const { tw } = useTheme();
  const limits = useMessageLimits();
  const draft = useMessageDraft(draftId);
  const sources = useDisclosure();
  const [attachments, setAttachments] = useState<PickedFile[]>([]);
  const picker = usePickFile((file) => {
    setAttachments([...attachments, file]);
    sources.close();
  }, limits?.maxFileBytes);
  const text = draft.text.trim();
  const isFull = attachments.length === limits?.maxAttachmentCount;

  function handleSend(): void {
    sources.close();
    mutateAsync({ text, attachments }, { onSuccess: onSent }).then(
      () => {
        draft.removeSentText(text);
        setAttachments([]);
      },
      // `error` shows the failure.
      () => {}
    );
  }

  return (
    <>
      <ErrorNotice error={error} />
      {sources.isOpen && (
        <>
          {picker.isCameraDenied && <CameraDeniedNotice />}
          {picker.errorMessage !== undefined && (
            <Notice color="danger" message={picker.errorMessage} />
          )}
          <FileSourceButtons
            fieldLabel={t('attach')}
            onPress={picker.pickFile}
          />
        </>
      )}
      <PickedFileList
        files={attachments}
        isDisabled={isPending}
        onChange={setAttachments}
      />
      <View style={tw`flex-row items-end gap-2`}>
        <IconButton
          icon={sources.isOpen ? X : Paperclip}
          label={t(sources.isOpen ? 'cancelAttach' : 'attach')}
          isDisabled={isFull || isPending}
          onPress={sources.isOpen ? sources.close : sources.open}
        />
        <AppTextInput
          multiline
          autoCorrect
          aria-label={t('label')}
          placeholder={t('placeholder')}
          value={draft.text}
          onChangeText={draft.changeText}
          style={tw`max-h-32 min-h-11 flex-1 rounded-card bg-surface px-4 py-3`}
        />
        <SendButton
          isDisabled={text === '' && attachments.length === 0}
          isSending={isPending}
          onPress={handleSend}
        />
      </View>
      <DiscardGuard hasUnsavedInput={attachments.length > 0 && !isPending} />
    </>
  );
}
