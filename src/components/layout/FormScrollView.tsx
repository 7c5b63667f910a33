import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type { RefObject } from 'react';
import { ScrollView, View } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { useAnnouncement, useReducedMotion } from '../../hooks';
import { useTheme } from '../../theme';

const FIELD_TOP_MARGIN = 12;

type FieldRef = RefObject<View | null>;

const InvalidFieldsContext = createContext<Set<FieldRef> | null>(null);

export interface FormScrollProps {
  /** How often the form has been submitted. Each increase scrolls to its first invalid field. */
  submitCount?: number;
}

/** Announces a field's `error`, and returns the ref that its form scrolls to while it has one. */
export function useFieldError(error: string | undefined): FieldRef {
  const invalidFields = useContext(InvalidFieldsContext);
  const fieldRef = useRef<View>(null);
  const isInvalid = error !== undefined;
  useAnnouncement(error);

  useEffect(() => {
    if (isInvalid) {
      invalidFields?.add(fieldRef);
    }
    return () => {
      invalidFields?.delete(fieldRef);
    };
  }, [invalidFields, isInvalid]);
  return fieldRef;
}

function measureTop(field: View, content: View): Promise<number> {
  return new Promise((resolve) =>
    field.measureLayout(content, (_left, top) => resolve(top))
  );
}

export function FormScrollView({
  submitCount = 0,
  contentContainerStyle,
  children,
  ...scrollViewProps
}: ScrollViewProps & FormScrollProps) {
  const { tw } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<FieldRef>());
  const isMotionReduced = useReducedMotion();

  const scrollToFirstError = useEffectEvent(async () => {
    const content = contentRef.current;
    const fields = [...invalidFields].flatMap(({ current }) => current ?? []);
    if (content && fields.length > 0) {
      const tops = await Promise.all(
        fields.map((field) => measureTop(field, content))
      );
      scrollViewRef.current?.scrollTo({
        y: Math.max(Math.min(...tops) - FIELD_TOP_MARGIN, 0),
        animated: !isMotionReduced,
      });
    }
  });

  useEffect(() => {
    if (submitCount === 0) {
      return;
    }
    // The errors, the server's included, have been laid out by the next frame.
    const frameId = requestAnimationFrame(() => scrollToFirstError());
    return () => cancelAnimationFrame(frameId);
  }, [submitCount]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`grow`}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <InvalidFieldsContext value={invalidFields}>
          {children}
        </InvalidFieldsContext>
      </View>
    </ScrollView>
  );
}
