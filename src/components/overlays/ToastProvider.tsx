import { useLayoutEffect, useMemo, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { describeError } from '../../api';
import { useAnnouncement, useScreenMessage } from '../../hooks';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { useSheetQueue } from './SheetQueueProvider';
import { ToastDisplayContext } from './toastDisplay';
import type { Toast } from './toastDisplay';

const DISPLAY_DURATION_MS = 4_000;

interface ToastActions {
  showToast: (message: string) => void;
  showErrorToast: (error: unknown) => void;
}

const [ToastContext, useToast] =
  createRequiredContext<ToastActions>('ToastContext');

export { useToast };

/** Stores the toast, which HeaderTitleSlot or ToastRow draws. It needs a SheetQueueProvider. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useScreenMessage<Toast>(DISPLAY_DURATION_MS);
  const [isInHeader, setIsInHeader] = useState(false);
  const hasOpenSheet = useSheetQueue().sheets.length > 0;
  useAnnouncement(toast?.message);

  // A screen's toast would replace the title of a sheet that opens over it.
  useLayoutEffect(() => {
    if (hasOpenSheet) {
      setToast(null);
    }
  }, [hasOpenSheet, setToast]);

  const actions = useMemo<ToastActions>(
    () => ({
      showToast: (message) => setToast({ message, isError: false }),
      showErrorToast(error) {
        const message = describeError(error);
        if (message !== undefined) {
          setToast({ message, isError: true });
        }
      },
    }),
    [setToast]
  );
  const display = useMemo(
    () => ({ toast, hasOpenSheet, isInHeader, setIsInHeader }),
    [hasOpenSheet, isInHeader, toast]
  );

  return (
    <ToastContext value={actions}>
      <ToastDisplayContext value={display}>{children}</ToastDisplayContext>
    </ToastContext>
  );
}
