import type { AppServices } from '../../services';

interface SystemDialogTracker {
  trackedServices: AppServices;
  isSystemDialogOpen: () => boolean;
}

/**
 * Wraps each call in `services` that opens a system prompt or picker. Android reports the app as
 * in the background during these calls, although the user has not left it.
 */
export function trackSystemDialogs(services: AppServices): SystemDialogTracker {
  const { biometricSigner, fileExporter, filePicker, permissionRequester } =
    services;
  let openDialogCount = 0;

  function trackCalls<Args extends unknown[], Result>(
    openDialog: (...args: Args) => Promise<Result>
  ) {
    return (...args: Args) => {
      openDialogCount += 1;
      return openDialog(...args).finally(() => {
        openDialogCount -= 1;
      });
    };
  }

  return {
    isSystemDialogOpen: () => openDialogCount > 0,
    trackedServices: {
      ...services,
      biometricSigner: {
        ...biometricSigner,
        signPayload: trackCalls(biometricSigner.signPayload),
      },
      fileExporter: {
        ...fileExporter,
        exportFile: trackCalls(fileExporter.exportFile),
      },
      filePicker: {
        takePhoto: trackCalls(filePicker.takePhoto),
        pickPhoto: trackCalls(filePicker.pickPhoto),
        pickDocument: trackCalls(filePicker.pickDocument),
      },
      permissionRequester: {
        ...permissionRequester,
        requestPermission: trackCalls(permissionRequester.requestPermission),
      },
    },
  };
}
