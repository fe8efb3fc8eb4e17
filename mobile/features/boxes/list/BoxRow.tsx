import type { BoxDetails } from '@boxturtle/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BoxMatch } from '../../../repositories/boxSearch';
import { GUTTER, spacing } from '../../../shared/theme';
import { CheckMark, Divider, Icon, Touchable } from '../../../shared/ui';
import { useStackNavigation } from '../../common/routes';
import { PhotoThumbnail, ThumbnailFrame } from '../../photos/PhotoThumbnail';
import { useIsPremium } from '../../premium/EntitlementProvider';
import { BoxTile } from '../BoxTile';
import { BoxRowText } from './BoxRowText';
import { describeBox, describeMatch, formatRowLabel } from './boxRowContent';

interface BoxRowProps {
  box: BoxDetails;
  /** Set for a result of `query`. */
  match: BoxMatch | undefined;
  query: string;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onSelectionToggle: (boxId: string) => void;
}

const THUMBNAIL_SIZE = 48;

function BoxRowView({
  box,
  match,
  query,
  isSelected,
  onSelectionToggle,
}: BoxRowProps): ReactElement {
  const navigation = useStackNavigation();
  const status = useIsPremium() ? box.status : undefined;
  const content = match ? describeMatch(box, match, query) : describeBox(box);
  const isSelecting = isSelected !== undefined;
  const [photo] = box.photos;

  const openBox = (): void => navigation.navigate('BoxForm', { boxId: box.id });
  const toggleSelection = (): void => onSelectionToggle(box.id);

  return (
    <>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={formatRowLabel(box, content, status)}
        onPress={isSelecting ? toggleSelection : openBox}
        onLongPress={toggleSelection}
        style={styles.row}
      >
        {isSelecting && <CheckMark isChecked={isSelected} shape="square" />}
        <BoxTile number={box.number} roomColor={box.room.color} />
        <BoxRowText box={box} content={content} status={status} />
        {photo && <PhotoThumbnail photoId={photo.id} size={THUMBNAIL_SIZE} />}
        {!photo && !match && !isSelecting && (
          <ThumbnailFrame size={THUMBNAIL_SIZE}>
            <Icon name="image" size={18} color="controlOutline" />
          </ThumbnailFrame>
        )}
      </Touchable>
      <Divider style={styles.divider} />
    </>
  );
}

/** The list renders every visible item again when the selection changes. */
export const BoxRow = memo(BoxRowView);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  divider: { marginHorizontal: GUTTER },
});
