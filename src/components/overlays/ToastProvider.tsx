import { useLayoutEffect, useMemo, useState } from 'react';
import type { PropsWithChildren } from 'react';
import {
  SetToastContext,
  useAnnouncement,
  useScreenMessage,
} from '../../hooks';
import type { Toast } from '../../hooks';
import { useSheetQueue } from './SheetQueueProvider';
import { ToastDisplayContext } from './toastDisplay';

const DISPLAY_DURATION_MS = 4_000;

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

  const display = useMemo(
    () => ({ toast, hasOpenSheet, isInHeader, setIsInHeader }),
    [hasOpenSheet, isInHeader, toast]
  );

  return (
    <SetToastContext value={setToast}>
      <ToastDisplayContext value={display}>{children}</ToastDisplayContext>
    </SetToastContext>
  );
}
