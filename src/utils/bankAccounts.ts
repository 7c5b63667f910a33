import { extractDigits } from './text';

/** Formats a whole or partly typed BSB as "062-000". */
export function formatBsb(text: string): string {
  return extractDigits(text).replace(/^(\d{3})(?=\d)/, '$1-');
}
