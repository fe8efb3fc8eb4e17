import type { PhotoFile } from '@boxturtle/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { spacing } from '../../shared/theme';
import { Icon, Text } from '../../shared/ui';
import { usePhotoUri } from './usePhotoUri';

/** Scales `photo` to fit the window. */
export function FullPhoto({ photo }: { photo: PhotoFile }): ReactElement {
  const windowSize = useWindowDimensions();
  const uri = usePhotoUri(photo.id, 'full');
  if (uri === null) {
    return (
      <View style={styles.placeholder}>
        <Icon name="download-cloud" size={32} color="onMedia" />
        <Text color="onMedia" align="center">
          This photo hasn’t reached this phone yet. It will appear once both phones have synced.
        </Text>
      </View>
    );
  }
  return (
    <Image
      source={uri}
      accessibilityLabel="Box contents"
      contentFit="contain"
      style={fitContainer(photo.width / photo.height, windowSize)}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { maxWidth: 280, alignItems: 'center', gap: spacing.md },
});
