import type { ComponentType } from 'react';

export interface GradientProps {
  colors: readonly string[];
  direction: 'vertical' | 'diagonal';
}

/** Dates are ISO calendar dates, such as "2004-03-14". */
export interface DatePickerProps {
  isVisible: boolean;
  title: string;
  initialDate: string;
  minDate?: string;
  maxDate?: string;
  onPick: (date: string) => void;
  onClose: () => void;
}

export interface CountryPickerProps {
  isVisible: boolean;
  /** Receives an ISO 3166-1 alpha-2 code. `onClose` follows. */
  onPick: (countryCode: string) => void;
  onClose: () => void;
}

export interface WebPageProps {
  url: string;
  onLoad: () => void;
  onError: () => void;
  /** Receives the address of each page that the top frame opens. */
  onNavigate?: (url: string) => void;
}

export interface CodeScannerProps {
  onScan: (text: string) => void;
}

/** The views that exist only natively. */
export interface NativeViews {
  /** Fills its parent, behind its siblings. */
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
  CountryPicker: ComponentType<CountryPickerProps>;
  WebPage: ComponentType<WebPageProps>;
  /** Needs the `camera` permission. */
  CodeScanner: ComponentType<CodeScannerProps>;
  /** Apple's or Google's own artwork for the button that adds a card. It fills its parent's width. */
  WalletBadge: ComponentType;
}
