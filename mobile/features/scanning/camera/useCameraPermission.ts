import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForegroundEffect } from '../../../shared/hooks/useAppStateEffect';
import { useReportError } from '../../common/useReportError';
import { useServices } from '../../common/useServices';

interface CameraPermission {
  /** Undefined until the user or the system has answered. */
  isGranted: boolean | undefined;
  /** Opens the system settings, and checks the permission again when the app returns. */
  openSettings: () => void;
}

/** Requests the permission on mount. */
export function useCameraPermission(): CameraPermission {
  const { scanner, device } = useServices();
  const reportError = useReportError();
  const [isGranted, setIsGranted] = useState<boolean>();
  const areSettingsOpenRef = useRef(false);

  const requestPermission = (): void => {
    scanner.requestPermission().then(setIsGranted, (error: unknown) => {
      setIsGranted(false);
      reportError(error, 'The camera didn’t start. You can type the box’s number instead.');
    });
  };
  const requestInitialPermission = useEffectEvent(requestPermission);
  useEffect(() => requestInitialPermission(), []);

  // Android's permission request itself leaves the foreground, so requesting on every return loops.
  useForegroundEffect(() => {
    if (areSettingsOpenRef.current) requestPermission();
    areSettingsOpenRef.current = false;
  });

  const openSettings = (): void => {
    areSettingsOpenRef.current = true;
    device
      .openSettings()
      .catch((error: unknown) =>
        reportError(error, 'Open your phone’s Settings to allow the camera.'),
      );
  };

  return { isGranted, openSettings };
}
