import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-camera-kit';
import type { CodeScannerProps } from '../viewTypes';

export function CodeScanner({ onScan }: CodeScannerProps) {
  return (
    <Camera
      scanBarcode
      allowedBarcodeTypes={['qr']}
      resizeMode="cover"
      onReadCode={({ nativeEvent }) => onScan(nativeEvent.codeStringValue)}
      style={StyleSheet.absoluteFill}
    />
  );
}
