import { useState } from 'react';
import { View } from 'react-native';
import { Button, TextField } from '../../src/components';
import type { CodeScannerProps } from '../../src/services';
import { useTheme } from '../../src/theme';

export function CodeScannerStandIn({ onScan }: CodeScannerProps) {
  const { tw } = useTheme();
  const [text, setText] = useState('');
  return (
    <View style={tw`w-48 flex-1 justify-center gap-3 self-center`}>
      <TextField label="Code contents" value={text} onChangeText={setText} />
      <Button
        label="Simulate scan"
        variant="secondary"
        onPress={() => onScan(text)}
      />
    </View>
  );
}
