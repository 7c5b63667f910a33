import type { AppServices } from '../../services';

export interface SystemDialogTracker {
  trackedServices: AppServices;
  /** Whether a prompt or a picker is open. */
  isSystemDialogOpen: () => boolean;
  /** Whether a biometric or permission prompt is open. */
  isSystemPromptOpen: () => boolean;
}

/**
 * Wraps each call in `services` that opens a system prompt or picker. Android reports the app as
 * in the background during these calls, although the user has not left it.
 */
export function trackSystemDialogs(services: AppServices): SystemDialogTracker {
  const { biometricSigner, fileExporter, filePicker, permissionRequester } =
    services;
  const openCounts = { prompt: 0, picker: 0 };

  function trackCalls<Args extends unknown[], Result>(
    dialogType: keyof typeof openCounts,
    openDialog: (...args: Args) => Promise<Result>
  ) {
    return (...args: Args) => {
      openCounts[dialogType] += 1;
      return openDialog(...args).finally(() => {
        openCounts[dialogType] -= 1;
      });
    };
  }

  return {
    isSystemDialogOpen: () => openCounts.prompt + openCounts.picker > 0,
    isSystemPromptOpen: () => openCounts.prompt > 0,
    trackedServices: {
      ...services,
      biometricSigner: {
        ...biometricSigner,
        signPayload: trackCalls('prompt', biometricSigner.signPayload),
      },
      createPushService(requests) {
        const pushService = services.createPushService(requests);
        return {
          ...pushService,
          requestPermission: trackCalls(
            'prompt',
            pushService.requestPermission
          ),
        };
      },
      fileExporter: {
        ...fileExporter,
        exportFile: trackCalls('picker', fileExporter.exportFile),
      },
      filePicker: {
        takePhoto: trackCalls('picker', filePicker.takePhoto),
        pickPhoto: trackCalls('picker', filePicker.pickPhoto),
        pickDocument: trackCalls('picker', filePicker.pickDocument),
      },
      permissionRequester: {
        ...permissionRequester,
        requestPermission: trackCalls(
          'prompt',
          permissionRequester.requestPermission
        ),
      },
      walletProvisioner: {
        ...services.walletProvisioner,
        addCard: trackCalls('picker', services.walletProvisioner.addCard),
      },
    },
  };
}
