import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

const DEFAULT_REGION = 'AU';

/** Returns `text` in E.164, or null if it is not a mobile number. */
export function normalizeMobile(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, DEFAULT_REGION);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an Australian number as "0491 570 006", and any other with its prefix. */
export function formatMobile(mobile: string): string {
  const phoneNumber = parsePhoneNumberFromString(mobile, DEFAULT_REGION);
  if (!phoneNumber) {
    return mobile;
  }
  return phoneNumber.country === DEFAULT_REGION
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

/** Formats any phone number as it is dialled from overseas, such as "+61 2 5550 1234". */
export function formatInternationalNumber(text: string): string {
  return (
    parsePhoneNumberFromString(text, DEFAULT_REGION)?.formatInternational() ??
    text
  );
}
