import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { describeError, hasErrorCode } from '../../../api';
import { ONE_TIME_CODE_LENGTH } from '../../../components';

const REJECTED_CODE_ERRORS = [
  'code_attempts_exceeded',
  'code_expired',
  'code_incorrect',
  'code_request_ended',
];

function isCodeRejection(error: unknown): boolean {
  return REJECTED_CODE_ERRORS.some((errorCode) =>
    hasErrorCode(error, errorCode)
  );
}

/** Submits the code at its last digit. A rejected code is cleared; other failures keep it for a retry. */
export function useCodeEntry(submitCode: (code: string) => Promise<unknown>) {
  const [code, setCode] = useState('');
  const { error, isPending, mutate, reset } = useMutation({
    mutationFn: submitCode,
    onError(submitError) {
      if (isCodeRejection(submitError)) {
        setCode('');
      }
    },
  });

  function changeCode(newCode: string): void {
    if (isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    if (newCode.length === ONE_TIME_CODE_LENGTH) {
      mutate(newCode);
    } else {
      reset();
    }
  }

  function clearCode(): void {
    setCode('');
    reset();
  }

  return {
    code,
    isComplete: code.length === ONE_TIME_CODE_LENGTH,
    isSubmitting: isPending,
    fieldError: isCodeRejection(error) ? describeError(error) : undefined,
    submitError: isCodeRejection(error) ? null : error,
    changeCode,
    clearCode,
    submit: () => mutate(code),
  };
}
