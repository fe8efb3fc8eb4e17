import type { PhotoFile } from '@boxturtle/domain';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { ColorSchemeContext, createThemedStyles, GUTTER, radii, spacing } from '../../shared/theme';
import { IconButton, Text } from '../../shared/ui';
import { FullPhoto } from './FullPhoto';

interface PhotoViewerProps {
  photos: PhotoFile[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows `photos` on the full screen, with swipe to page and pinch to zoom. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);

  return (
    <Modal
      aria-label="Photos"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.viewer} onAccessibilityEscape={onClose}>
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          keyExtractor={(photo) => photo.id}
          renderItem={(photo) => <FullPhoto photo={photo} />}
          onIndexChange={setIndex}
        />
        <ColorSchemeContext value="dark">
          <IconButton
            icon="x"
            label="Close photo"
            onPress={onClose}
            style={[styles.closeButton, { top: insets.top + spacing.md }]}
          />
          {photos.length > 1 && (
            <View style={[styles.pager, { bottom: insets.bottom + spacing.lg }]}>
              <IconButton
                icon="chevron-left"
                label="Previous photo"
                disabled={index === 0}
                onPress={() => galleryRef.current?.setIndex(index - 1)}
              />
              <Text variant="rowTitle" color="onMedia" isTabular aria-live="polite">
                {index + 1} of {photos.length}
              </Text>
              <IconButton
                icon="chevron-right"
                label="Next photo"
                disabled={index === photos.length - 1}
                onPress={() => galleryRef.current?.setIndex(index + 1)}
              />
            </View>
          )}
        </ColorSchemeContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.mediaBackground },
  closeButton: { position: 'absolute', left: GUTTER },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim,
  },
}));
