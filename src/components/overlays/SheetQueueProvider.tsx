import { useCallback, useMemo, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { createRequiredContext } from '../../utils/createRequiredContext';
import type { SheetPanelProps } from './SheetPanel';

interface QueuedSheet {
  id: string;
  /** Set while the sheet is to be drawn inside the first sheet's modal instead of waiting. */
  interruptingPanel: SheetPanelProps | null;
}

interface SheetQueue {
  /** In the order of opening. Only the first presents a native modal. */
  sheets: readonly QueuedSheet[];
  /** Appends `sheet`, or updates the entry that has its id. */
  enqueueSheet: (sheet: QueuedSheet) => void;
  dequeueSheet: (sheetId: string) => void;
}

const [SheetQueueContext, useSheetQueue] =
  createRequiredContext<SheetQueue>('SheetQueueContext');

export { useSheetQueue };

/** iOS presents one modal at a time, and React Native never retries a second one. */
export function SheetQueueProvider({ children }: PropsWithChildren) {
  const [sheets, setSheets] = useState<readonly QueuedSheet[]>([]);

  const enqueueSheet = useCallback((sheet: QueuedSheet) => {
    setSheets((current) =>
      current.some(({ id }) => id === sheet.id)
        ? current.map((entry) => (entry.id === sheet.id ? sheet : entry))
        : [...current, sheet]
    );
  }, []);

  const dequeueSheet = useCallback((sheetId: string) => {
    setSheets((current) => current.filter(({ id }) => id !== sheetId));
  }, []);

  const queue = useMemo(
    () => ({ sheets, enqueueSheet, dequeueSheet }),
    [sheets, enqueueSheet, dequeueSheet]
  );
  return <SheetQueueContext value={queue}>{children}</SheetQueueContext>;
}
