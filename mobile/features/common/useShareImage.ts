import { useMutation } from '@tanstack/react-query';
import { useRef, type RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { useReportError } from './useReportError';
import { useServices } from './useServices';

interface ImageSize {
  width: number;
  height: number;
}

interface ImageSharing {
  /** Attach to a `View` that has `collapsable={false}` and an opaque background. */
  viewRef: RefObject<View | null>;
  isSharing: boolean;
  shareImage: () => void;
}

/** view-shot reads `width` and `height` as points on iOS and as pixels on Android. */
function getCaptureSize({ width, height }: ImageSize): ImageSize {
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return { width: width / scale, height: height / scale };
}

/**
 * Captures a view as a PNG and opens the share sheet; a failure shows a message. `fileName`
 * includes the extension. `pixelSize` defaults to the view's size on screen.
 */
export function useShareImage(fileName: string, pixelSize?: ImageSize): ImageSharing {
  const { sharing } = useServices();
  const reportError = useReportError();
  const viewRef = useRef<View>(null);

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const captureSize = pixelSize && getCaptureSize(pixelSize);
      const uri = await captureRef(viewRef, { format: 'png', ...captureSize });
      await sharing
        .shareFile({ uri, fileName, mimeType: 'image/png' })
        .finally(() => releaseCapture(uri));
    },
    onError: (error) => reportError(error, 'We couldn’t share the picture. Try again.'),
  });

  return { viewRef, isSharing: isPending, shareImage: () => mutate() };
}
