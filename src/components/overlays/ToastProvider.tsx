import { useCallback, useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { describeError } from '../../api';
import { useAnnouncement } from '../../hooks';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { ToastDisplayContext, ToastHost } from './ToastHost';
import type { Toast } from './ToastHost';

const DISPLAY_DURATION_MS = 4_000;

interface ToastActions {
  showToast: (message: string) => void;
  showErrorToast: (error: unknown) => void;
}

const [ToastContext, useToast] =
  createRequiredContext<ToastActions>('ToastContext');

const [SetToastMarginContext, useSetToastMargin] = createRequiredContext<
  (bottomMargin?: number) => void
>('SetToastMarginContext');

export { useToast };

/** Sets the toast's bottom margin while the caller is mounted. Undefined keeps the default. */
export function useToastMargin(bottomMargin: number | undefined): void {
  const setToastMargin = useSetToastMargin();
  useEffect(() => {
    setToastMargin(bottomMargin);
    return () => setToastMargin(undefined);
  }, [bottomMargin, setToastMargin]);
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);
  const [bottomMargin, setBottomMargin] = useState<number>();
  useAnnouncement(toast?.message);

  useEffect(() => {
    const timer = setTimeout(() => setToast(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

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
    []
  );

  const registerHost = useCallback((hostId: string) => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);

  return (
    <ToastContext value={actions}>
      <ToastDisplayContext
        value={{ toast, topHostId: hostIds.at(-1), registerHost }}
      >
        <SetToastMarginContext value={setBottomMargin}>
          {children}
        </SetToastMarginContext>
        <ToastHost bottomMargin={bottomMargin} />
      </ToastDisplayContext>
    </ToastContext>
  );
}
