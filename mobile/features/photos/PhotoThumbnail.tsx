import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radii } from '../../shared/theme';
import { Icon } from '../../shared/ui';
import { usePhotoUri } from './usePhotoUri';

/** A decorative square of `size` points that centers `children`. */
export function ThumbnailFrame({
  size,
  children,
}: PropsWithChildren<{ size: number }>): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {children}
    </View>
  );
}

/** Shows a placeholder until sync has downloaded the file of `photoId`. */
export function PhotoThumbnail({ photoId, size }: { photoId: string; size: number }): ReactElement {
  const uri = usePhotoUri(photoId, 'thumbnail');
  return (
    <ThumbnailFrame size={size}>
      {uri === null && <Icon name="download-cloud" size={18} color="onSurfaceVariant" />}
      {typeof uri === 'string' && (
        <Image source={{ uri }} recyclingKey={photoId} style={StyleSheet.absoluteFill} />
      )}
    </ThumbnailFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
}));
