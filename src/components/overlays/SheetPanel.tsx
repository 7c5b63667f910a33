import X from 'lucide-react-native/icons/x';
import { useLayoutEffect } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../buttons/IconButton';
import { FormScrollView } from '../layout/FormScrollView';
import type { FormScrollProps } from '../layout/FormScrollView';
import { HeaderTitleSlot } from '../layout/HeaderTitleSlot';
import { KeyboardAvoider } from '../layout/KeyboardAvoider';
import { SheetStateContext } from './toastDisplay';
import { ToastRow } from './ToastRow';

const TOP_MARGIN = 24;

export interface SheetPanelProps extends PropsWithChildren, FormScrollProps {
  title: string;
  /** Called when the user asks to close the sheet, Android's Back included. */
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Keeps the sheet at full height while its content is filtered. */
  isFullHeight?: boolean;
  /** False when the content of a full-height sheet scrolls by itself. */
  isScrollable?: boolean;
}

/** Closes the keyboard of the view below, before a field in the panel can take the focus. */
function KeyboardDismisser() {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}

/** The content of a sheet. While `isCovered`, it is hidden and keeps its state. */
export function SheetPanel({
  title,
  onClose,
  footer,
  isFullHeight = false,
  isScrollable = true,
  isCovered,
  submitCount,
  children,
}: SheetPanelProps & { isCovered: boolean }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      pointerEvents={isCovered ? 'none' : 'box-none'}
      style={[
        tw.style('absolute inset-0 justify-end', isCovered && 'opacity-0'),
        { paddingTop: insets.top + TOP_MARGIN },
      ]}
    >
      <KeyboardDismisser />
      <KeyboardAvoider
        style={tw.style(
          'shrink rounded-t-3xl border-t border-border bg-background',
          isFullHeight && 'flex-1'
        )}
      >
        <SheetStateContext value={isCovered ? 'covered' : 'top'}>
          {/* The sheet grows upwards, so a row at its top moves no control. */}
          {!isFullHeight && <ToastRow />}
          <View style={tw`flex-row items-center gap-3 px-5 pb-2 pt-4`}>
            <HeaderTitleSlot>
              <AppText role="heading" variant="section">
                {title}
              </AppText>
            </HeaderTitleSlot>
            <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
          </View>
          {isScrollable ? (
            <FormScrollView
              submitCount={submitCount}
              contentContainerStyle={tw`gap-3 px-5 pb-4 pt-1`}
            >
              {children}
            </FormScrollView>
          ) : (
            <View style={tw`flex-1 gap-3 px-5 pb-2 pt-1`}>{children}</View>
          )}
          {isFullHeight && <ToastRow />}
          {footer && <View style={tw`gap-2.5 px-5 pb-4`}>{footer}</View>}
        </SheetStateContext>
        <View style={{ height: insets.bottom }} />
      </KeyboardAvoider>
    </View>
  );
}
