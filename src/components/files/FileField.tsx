import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { PickedFile } from '../../services';
import { useTheme } from '../../theme';
import { FieldLayout } from '../fields/FieldLayout';
import type { FieldProps } from '../fields/FieldLayout';
import { CameraDeniedNotice } from './CameraDeniedNotice';
import { FileSourceButtons } from './FileSourceButtons';
import { usePickFile } from './usePickFile';
import type { FileSource } from './usePickFile';

interface FileFieldProps extends FieldProps, PropsWithChildren {
  sources?: readonly FileSource[];
  maxFileBytes: number | undefined;
  isDisabled: boolean;
  onPick: (file: PickedFile) => void;
}

/** A field with one button for each source of files. `children` shows what was picked. */
export function FileField({
  label,
  hint,
  error,
  sources,
  maxFileBytes,
  isDisabled,
  onPick,
  children,
}: FileFieldProps) {
  const { tw } = useTheme();
  const picker = usePickFile(onPick, maxFileBytes);
  return (
    <>
      <FieldLayout
        label={label}
        hint={hint}
        error={picker.errorMessage ?? error}
      >
        <View style={tw`flex-1 gap-3 p-3`}>
          {children}
          <FileSourceButtons
            sources={sources}
            fieldLabel={label}
            isDisabled={isDisabled}
            onPress={picker.pickFile}
          />
        </View>
      </FieldLayout>
      {picker.isCameraDenied && <CameraDeniedNotice />}
    </>
  );
}
