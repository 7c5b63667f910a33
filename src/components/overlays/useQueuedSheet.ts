import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import type { SheetPanelProps } from './SheetPanel';
import { useSheetQueue } from './SheetQueueProvider';

// iOS reports no dismissal for a modal that it failed to present, as behind a system picker.
const DISMISSAL_TIMEOUT_MS = 2_000;
// An unmounted modal reports no dismissal either, and iOS completes it asynchronously.
const UNMOUNT_DISMISSAL_MS = 100;

interface QueuedSheetOptions {
  isVisible: boolean;
  /** The sheet's panel if it may interrupt the presented sheet, or null if it waits. */
  interruptingPanel: SheetPanelProps | null;
  onHidden?: () => void;
}

interface QueuedSheetState {
  isPresented: boolean;
  /** The panels of later sheets, to draw inside this sheet's modal. The last is on top. */
  interruptions: { id: string; panel: SheetPanelProps }[];
  /** To be called once the native modal has been dismissed. */
  releaseModal: () => void;
}

export function useQueuedSheet({
  isVisible,
  interruptingPanel,
  onHidden,
}: QueuedSheetOptions): QueuedSheetState {
  const sheetId = useId();
  const { sheets, enqueueSheet, dequeueSheet } = useSheetQueue();
  // iOS does not present the modal of a covered screen, which would block the queue.
  const isRequested = useIsFocused() && isVisible;
  const queueIndex = sheets.findIndex(({ id }) => id === sheetId);
  const isPresented = isRequested && queueIndex === 0;

  function releaseModal(): void {
    if (queueIndex === -1 || isRequested) {
      return;
    }
    dequeueSheet(sheetId);
    if (!isVisible) {
      onHidden?.();
    }
  }
  const releaseModalFromEffect = useEffectEvent(releaseModal);

  useLayoutEffect(() => {
    if (isRequested) {
      enqueueSheet({ id: sheetId, interruptingPanel });
    }
  }, [enqueueSheet, interruptingPanel, isRequested, sheetId]);

  useEffect(() => {
    if (isRequested || queueIndex === -1) {
      return;
    }
    if (queueIndex > 0) {
      releaseModalFromEffect();
      return;
    }
    const timer = setTimeout(
      () => releaseModalFromEffect(),
      DISMISSAL_TIMEOUT_MS
    );
    return () => clearTimeout(timer);
  }, [isRequested, queueIndex]);

  const dequeueAfterUnmount = useEffectEvent(() => {
    if (queueIndex !== -1) {
      setTimeout(() => dequeueSheet(sheetId), UNMOUNT_DISMISSAL_MS);
    }
  });
  useEffect(() => () => dequeueAfterUnmount(), []);

  return {
    isPresented,
    interruptions: (isPresented ? sheets.slice(1) : []).flatMap(
      ({ id, interruptingPanel: panel }) => (panel ? [{ id, panel }] : [])
    ),
    releaseModal,
  };
}
