import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { useFieldError } from '../layout/FormScrollView';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

interface FieldLayoutProps extends FieldProps, PropsWithChildren {
  isFocused?: boolean;
}

/** A field's label, its outlined box, and its error or hint. */
export function FieldLayout({
  label,
  hint,
  error,
  isFocused = false,
  children,
}: FieldLayoutProps) {
  const { tw } = useTheme();
  const fieldRef = useFieldError(error);
  const message = error ?? hint;
  return (
    <View ref={fieldRef} style={tw`gap-1.5`}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <View
        style={tw.style(
          'min-h-13 flex-row items-center rounded-control border border-border bg-surface',
          isFocused && 'border-accent',
          error !== undefined && 'border-danger'
        )}
      >
        {children}
      </View>
      {message !== undefined && (
        <AppText variant="caption" color={error ? 'danger' : 'text-muted'}>
          {message}
        </AppText>
      )}
    </View>
  );
}
