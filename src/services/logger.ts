import { isRequestError } from '../api/errors';
import type { ErrorReport, ErrorReporter } from './types';

const IDENTIFIER_PATTERN = /^[A-Za-z_]{1,60}$/;
// Hermes writes "    at formatMoney (address at main.jsbundle:1:845120)".
const FRAME_PATTERN = /^ {4}at (\w{0,60}).* \(.*:(\d{1,9}:\d{1,9})\)$/gm;
const MAX_FRAME_COUNT = 20;

function parseIdentifier(value: unknown): string | undefined {
  return typeof value === 'string' && IDENTIFIER_PATTERN.test(value)
    ? value
    : undefined;
}

/** Returns the frames as `function@line:column`. On iOS, a frame's path identifies the installation. */
function formatStack({ stack, message }: Record<string, unknown>): string {
  const frameText = String(stack).replace(String(message), '');
  return [...frameText.matchAll(FRAME_PATTERN)]
    .filter(([frame]) => !frame.includes('InternalBytecode'))
    .slice(0, MAX_FRAME_COUNT)
    .map(([, name, position]) => `${name || 'anonymous'}@${position}`)
    .join(' ');
}

/**
 * Reports an unexpected `error` by its name, code and stack. Its message is never sent, because
 * it can contain personal data.
 */
export function logError(
  errorReporter: ErrorReporter,
  operation: ErrorReport['operation'],
  error: unknown
): void {
  // The server logs each ApiError itself. A cancellation or a network failure is not a defect.
  if (isRequestError(error)) {
    return;
  }
  // Any value can be thrown, and some native modules reject with a plain object.
  const fields: Record<string, unknown> = Object(error);
  errorReporter.sendReport({
    operation,
    errorName: parseIdentifier(fields.name),
    errorCode: parseIdentifier(fields.code),
    stack: formatStack(fields),
  });
}
