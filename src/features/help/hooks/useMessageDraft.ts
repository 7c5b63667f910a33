import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSession } from '../../../api';
import { logError, useServices } from '../../../services';

/** Unsent text, which is stored on the phone so that it outlives its screen and a restart. */
export function useMessageDraft(draftId: string) {
  const { storage } = useSession();
  const { errorReporter } = useServices();
  const [text, setText] = useState('');
  // A send can finish after more typing, or after the screen has closed.
  const latestText = useRef('');
  const storageKey = `messageDraft/${draftId}`;

  function changeText(newText: string): void {
    latestText.current = newText;
    setText(newText);
    const write = newText
      ? storage.setItem(storageKey, newText)
      : storage.removeItem(storageKey);
    write.catch((error) => logError(errorReporter, 'storeDraft', error));
  }

  function removeSentText(sentText: string): void {
    changeText(latestText.current.replace(sentText, '').trimStart());
  }

  const restoreText = useEffectEvent((storedText: string | null) =>
    changeText(latestText.current || (storedText ?? ''))
  );

  useEffect(() => {
    storage.getItem(storageKey).then(
      (storedText) => restoreText(storedText),
      (error) => logError(errorReporter, 'restoreDraft', error)
    );
  }, [errorReporter, storage, storageKey]);

  return { text, changeText, removeSentText };
}
