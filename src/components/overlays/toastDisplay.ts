import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import type { Toast } from '../../hooks';

export interface ToastDisplay {
  toast: Toast | null;
  hasOpenSheet: boolean;
  /** True while a HeaderTitleSlot shows the toast. Otherwise a ToastRow does. */
  isInHeader: boolean;
  setIsInHeader: (isInHeader: boolean) => void;
}

/** The default is for the lock screen, which is outside ToastProvider. */
export const ToastDisplayContext = createContext<ToastDisplay>({
  toast: null,
  hasOpenSheet: false,
  isInHeader: false,
  setIsInHeader: () => {},
});

/** The state of the enclosing sheet, or null outside a sheet. */
export const SheetStateContext = createContext<'top' | 'covered' | null>(null);

/** Its `toast` is null unless the caller is in the top sheet, or with none in the focused screen. */
export function useToastDisplay(): ToastDisplay {
  const display = useContext(ToastDisplayContext);
  const sheetState = useContext(SheetStateContext);
  const isFocused = useIsFocused();
  const isOnTop = display.hasOpenSheet ? sheetState === 'top' : isFocused;
  return isOnTop ? display : { ...display, toast: null };
}
