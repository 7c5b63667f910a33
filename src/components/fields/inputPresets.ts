import { HOME_CURRENCY, WALLET_CURRENCY_FORMATS } from '../../utils/currencies';
import type { TextFieldProps } from './TextField';

/** The keyboard and autofill settings of each common kind of input. */
export const inputPresets = {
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
  homeAmount: { numberFormat: WALLET_CURRENCY_FORMATS[HOME_CURRENCY] },
  mobile: { autoComplete: 'tel', keyboardType: 'phone-pad' },
  name: { autoCapitalize: 'words', autoComplete: 'name' },
  newPassword: {
    autoCapitalize: 'none',
    autoComplete: 'new-password',
    secureTextEntry: true,
  },
} satisfies Record<string, Partial<TextFieldProps>>;
