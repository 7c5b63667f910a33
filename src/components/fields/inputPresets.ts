import type { TextInputProps } from 'react-native';

/** The keyboard and autofill settings of each common kind of input. */
export const inputPresets = {
  amount: { keyboardType: 'decimal-pad', maxLength: 30 },
  currentPassword: {
    autoCapitalize: 'none',
    autoComplete: 'current-password',
    secureTextEntry: true,
  },
  documentNumber: { autoCapitalize: 'characters', autoComplete: 'off' },
  email: {
    autoCapitalize: 'none',
    autoComplete: 'email',
    keyboardType: 'email-address',
  },
  mobile: { autoComplete: 'tel', keyboardType: 'phone-pad' },
  name: { autoCapitalize: 'words', autoComplete: 'name' },
  newPassword: {
    autoCapitalize: 'none',
    autoComplete: 'new-password',
    secureTextEntry: true,
  },
} satisfies Record<string, TextInputProps>;
