import X from 'lucide-react-native/icons/x';
import { useLayoutEffect } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks';
import { tw } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../buttons/IconButton';
import { FormScrollView } from '../layout/FormScrollView';
import type { FormScrollProps } from '../layout/FormScrollView';
import { KeyboardAvoider } from '../layout/KeyboardAvoider';
import { LockOverlayHost } from './LockOverlayHost';
import { ToastHost } from './ToastHost';

const ANIMATION_DURATION_MS = 220;
const TOP_MARGIN = 24;

export interface BottomSheetProps extends PropsWithChildren, FormScrollProps {
  isVisible: boolean;
  title: string;
  /** Called when the user asks to close the sheet, Android's Back included. */
  onClose: () => void;
  /** Called once the sheet is gone. iOS shows one sheet at a time, so open the next one here. */
  onHidden?: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Keeps the sheet at full height while its content is filtered. */
  isFullHeight?: boolean;
  /** False when the content of a full-height sheet scrolls by itself. */
  isScrollable?: boolean;
}

/** Closes the keyboard of the screen below, before a field in the sheet can take the focus. */
function KeyboardDismisser() {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  onHidden = () => {},
  footer,
  isFullHeight = false,
  isScrollable = true,
  submitCount,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // The library treats a duration of 0 as unset.
  const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  // `onModalHide` precedes the native dismissal, during which iOS cannot present a modal.
  const hiddenEventProps =
    Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };

  return (
    <Modal
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      {...hiddenEventProps}
      accessibilityViewIsModal
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      style={tw`m-0`}
    >
      <KeyboardDismisser />
      <LockOverlayHost
        style={[tw`justify-end`, { paddingTop: insets.top + TOP_MARGIN }]}
      >
        <KeyboardAvoider
          style={tw.style(
            'shrink rounded-t-3xl border-t border-border bg-background',
            isFullHeight && 'flex-1'
          )}
        >
          <View style={tw`flex-row items-center gap-3 px-5 pb-2 pt-4`}>
            <AppText role="heading" variant="section" style={tw`flex-1`}>
              {title}
            </AppText>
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
          {footer && <View style={tw`gap-2.5 px-5 pb-4`}>{footer}</View>}
          <View style={{ height: insets.bottom }} />
        </KeyboardAvoider>
        <ToastHost />
      </LockOverlayHost>
    </Modal>
  );
}
