import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardWriter } from '../types';

export const clipboardWriter: ClipboardWriter = {
  copyText: (text) => Clipboard.setString(text),
  // The library's patch adds this method.
  copySecret: (text, expirySeconds) =>
    Clipboard.setSensitiveString(text, expirySeconds),
};
