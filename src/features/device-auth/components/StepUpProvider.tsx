import { useRef, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { CancelledError, hasErrorCode } from '../../../api';
import { createRequiredContext } from '../../../utils/createRequiredContext';
import { useBiometricProof } from '../hooks/useBiometricProof';
import type { StepUpProof } from '../hooks/useBiometricProof';
import { PasswordSheet } from './PasswordSheet';
import type { PasswordSheetProps } from './PasswordSheet';

type GuardedRequest<Result> = (stepUpProof?: StepUpProof) => Promise<Result>;

/**
 * Sends `request`. If the server asks for step-up proof, sends it again with a biometric
 * signature, or failing that the password. Rejects with CancelledError if the user gives neither.
 */
type SendWithStepUp = <Result>(
  request: GuardedRequest<Result>,
  /** Says in the prompt what the user is confirming. */
  title?: string
) => Promise<Result>;

const [StepUpContext, useStepUp] =
  createRequiredContext<SendWithStepUp>('StepUpContext');

export { useStepUp };

export function StepUpProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation('stepUp');
  const createBiometricProof = useBiometricProof();
  const [passwordPrompt, setPasswordPrompt] =
    useState<PasswordSheetProps | null>(null);
  const isPrompting = useRef(false);

  function sendWithPassword<Result>(
    request: GuardedRequest<Result>,
    title: string
  ): Promise<Result> {
    // A second request is cancelled, so that it cannot use the password typed for the first.
    if (isPrompting.current) {
      return Promise.reject(
        new CancelledError('Another step-up is in progress.')
      );
    }
    isPrompting.current = true;
    return new Promise((resolve) => {
      setPasswordPrompt({
        title,
        sendRequest: (password) => request({ password }),
        onFinish(outcome) {
          isPrompting.current = false;
          setPasswordPrompt(null);
          resolve(outcome as Promise<Result>);
        },
      });
    });
  }

  async function sendWithProof<Result>(
    request: GuardedRequest<Result>,
    title: string
  ): Promise<Result> {
    const biometricProof = await createBiometricProof(title);
    if (biometricProof === null) {
      return sendWithPassword(request, title);
    }
    return request(biometricProof).catch((error: unknown) =>
      hasErrorCode(error, 'step_up_failed')
        ? sendWithPassword(request, title)
        : Promise.reject(error)
    );
  }

  const sendWithStepUp: SendWithStepUp = (request, title = t('title')) =>
    request().catch((error: unknown) =>
      hasErrorCode(error, 'step_up_required')
        ? sendWithProof(request, title)
        : Promise.reject(error)
    );

  return (
    <StepUpContext value={sendWithStepUp}>
      {children}
      {passwordPrompt && <PasswordSheet {...passwordPrompt} />}
    </StepUpContext>
  );
}
