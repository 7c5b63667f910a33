import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../services';
import { parsePaymentCode } from '../paymentCode';
import type { PaymentRequest } from '../paymentCode';

const UNKNOWN_CODE_DISPLAY_MS = 6_000;

interface CodeScan {
  /** True for a few seconds after the camera reads anything other than a payment code. */
  isCodeUnknown: boolean;
  handleScan: (text: string) => void;
}

/** Calls `onPaymentCode` once, although the camera reports a code on every frame that shows it. */
export function useCodeScan(
  onPaymentCode: (request: PaymentRequest) => void
): CodeScan {
  const { server } = useServices();
  const hasFoundPaymentCode = useRef(false);
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);

  useEffect(() => {
    const timer = setTimeout(
      () => setIsCodeUnknown(false),
      UNKNOWN_CODE_DISPLAY_MS
    );
    return () => clearTimeout(timer);
  }, [isCodeUnknown]);

  function handleScan(text: string): void {
    const request = parsePaymentCode(text, server.apiUrl);
    if (request === null) {
      setIsCodeUnknown(true);
    } else if (!hasFoundPaymentCode.current) {
      hasFoundPaymentCode.current = true;
      onPaymentCode(request);
    }
  }

  return { isCodeUnknown, handleScan };
}
