import { MAX_PHOTO_COUNT } from '@boxturtle/domain';
import times from 'lodash/times';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Keyboard, View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing, useColors } from '../../shared/theme';
import { Button, Icon, Section, Text, Touchable } from '../../shared/ui';
import { PhotoFailureBanner } from './PhotoFailureBanner';
import { PhotoThumbnail, ThumbnailFrame } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';
import type { PhotoDraftState } from './usePhotoDraft';

const THUMBNAIL_SIZE = 90;

export function PhotoField({ draft }: { draft: PhotoDraftState }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { photos, pendingCount, failure, addPhotos, removePhoto } = draft;

  const openViewer = (index: number): void => {
    Keyboard.dismiss();
    setViewerIndex(index);
  };

  return (
    <Section label="Photos">
      {photos.length + pendingCount > 0 && (
        <View style={styles.row}>
          {photos.map(({ id }, index) => (
            <View key={id}>
              <Touchable aria-label={`View photo ${index + 1}`} onPress={() => openViewer(index)}>
                <PhotoThumbnail photoId={id} size={THUMBNAIL_SIZE} />
              </Touchable>
              <Touchable
                aria-label={`Remove photo ${index + 1}`}
                onPress={() => removePhoto(id)}
                style={styles.removeButton}
              >
                <View style={styles.removeIcon}>
                  <Icon name="x" size={14} color="onMedia" />
                </View>
              </Touchable>
            </View>
          ))}
          {times(pendingCount, (index) => (
            <ThumbnailFrame key={index} size={THUMBNAIL_SIZE}>
              <ActivityIndicator color={colors.accent} />
            </ThumbnailFrame>
          ))}
        </View>
      )}
      {failure && <PhotoFailureBanner failure={failure} />}
      {photos.length + pendingCount < MAX_PHOTO_COUNT ? (
        <View style={styles.row}>
          <Button
            label="Take photo"
            icon="camera"
            variant="tonal"
            size="compact"
            onPress={() => addPhotos('camera')}
            style={styles.sourceButton}
          />
          <Button
            label="Choose photos"
            icon="image"
            variant="secondary"
            size="compact"
            onPress={() => addPhotos('library')}
            style={styles.sourceButton}
          />
        </View>
      ) : (
        <Text variant="caption" color="onSurfaceVariant">
          A box holds up to {MAX_PHOTO_COUNT} photos. Remove one to add another.
        </Text>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  sourceButton: { flexGrow: 1, paddingHorizontal: spacing.md },
  removeButton: {
    position: 'absolute',
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: { padding: 5, borderRadius: radii.full, backgroundColor: colors.mediaScrim },
}));
