import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { logError, useServices } from '../../services';
import type { PickedFile } from '../../services';
import { formatFileSize } from '../../utils/files';

export type FileSource = 'camera' | 'library' | 'documents';
type PickFailure = 'cameraDenied' | 'pickerFailed' | 'tooLarge';

/** Calls `onPick` with a file of up to `maxFileBytes`. The other results describe the last attempt. */
export function usePickFile(
  onPick: (file: PickedFile) => void,
  maxFileBytes = Infinity
) {
  const { t } = useTranslation();
  const { errorReporter, fileCleaner, filePicker, permissionRequester } =
    useServices();
  const [failure, setFailure] = useState<PickFailure | null>(null);
  const pickersBySource = {
    camera: filePicker.takePhoto,
    library: filePicker.pickPhoto,
    documents: filePicker.pickDocument,
  };

  async function openPicker(source: FileSource): Promise<void> {
    if (
      source === 'camera' &&
      !(await permissionRequester.requestPermission('camera'))
    ) {
      setFailure('cameraDenied');
      return;
    }
    const result = await pickersBySource[source]();
    if (result.status === 'cancelled') {
      return;
    }
    // The server checks a file whose size the picker does not report.
    if ((result.file.byteCount ?? 0) > maxFileBytes) {
      fileCleaner.deletePickedFiles([result.file]);
      setFailure('tooLarge');
      return;
    }
    onPick(result.file);
  }

  function pickFile(source: FileSource): void {
    Keyboard.dismiss();
    setFailure(null);
    openPicker(source).catch((error) => {
      logError(errorReporter, 'pickFile', error);
      setFailure('pickerFailed');
    });
  }

  return {
    pickFile,
    isCameraDenied: failure === 'cameraDenied',
    errorMessage:
      failure === 'tooLarge' || failure === 'pickerFailed'
        ? t(`files.${failure}`, { maxSize: formatFileSize(maxFileBytes) })
        : undefined,
  };
}
