import type { ReactElement } from 'react';
import { PixelRatio, useWindowDimensions, View } from 'react-native';
import type { Setting } from '../../services/settings/settingsStore';
import { createThemedStyles, GUTTER, radii } from '../../shared/theme';
import { Button, RowGroup, ScreenFrame, ScrollBody, SwitchRow } from '../../shared/ui';
import { useSetting } from '../common/useSetting';
import { useShareImage } from '../common/useShareImage';
import { useFormatAmount } from '../costs/useFormatAmount';
import { useMoveSummary } from '../home/useMoveSummary';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { useIsPremium } from '../premium/EntitlementProvider';
import { PremiumBanner } from '../premium/PremiumBanner';
import { SHARE_CARD_PIXEL_SIZE, ShareCard } from './ShareCard';
import { buildShareCardContent, describeShareCard } from './shareCardContent';

const AMOUNT_VISIBLE_SETTING: Setting<boolean> = {
  key: 'shareCard.isAmountVisible',
  defaultValue: true,
};

const PREVIEW_BORDER_WIDTH = 1;
/** Keeps the switch on screen below the preview. */
const MAX_PREVIEW_WIDTH_TO_WINDOW_HEIGHT = 0.43;

export function ShareCardScreen(): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isPremium = useIsPremium();
  const move = useCurrentMove();
  const summary = useMoveSummary();
  const formatAmount = useFormatAmount();
  const [isAmountVisible, setIsAmountVisible] = useSetting(AMOUNT_VISIBLE_SETTING);
  const { viewRef, isSharing, shareImage } = useShareImage(
    `${move.name}.png`,
    SHARE_CARD_PIXEL_SIZE,
  );

  const paidText = isAmountVisible ? formatAmount(summary.paidCents) : null;
  const content = buildShareCardContent(move, summary, paidText);
  const previewWidth = Math.min(
    width - 2 * (GUTTER + PREVIEW_BORDER_WIDTH),
    Math.round(height * MAX_PREVIEW_WIDTH_TO_WINDOW_HEIGHT),
  );
  const shareButton = (
    <Button label="Share" icon="share" isLoading={isSharing} onPress={shareImage} />
  );

  return (
    <ScreenFrame title="Share card">
      <ScrollBody footer={isPremium && shareButton}>
        <PremiumBanner feature="shareCard" message="Get Premium to send this card." />
        <View accessible role="img" aria-label={describeShareCard(content)} style={styles.preview}>
          <ShareCard content={content} width={previewWidth} />
        </View>
        <RowGroup>
          <SwitchRow
            title="Show amount paid"
            isOn={isAmountVisible}
            onChange={setIsAmountVisible}
          />
        </RowGroup>
      </ScrollBody>
      {/* This copy has the image's exact pixel size; a capture of the preview would be upscaled. */}
      <View ref={viewRef} collapsable={false} aria-hidden style={styles.offscreen}>
        <ShareCard content={content} width={SHARE_CARD_PIXEL_SIZE.width / PixelRatio.get()} />
      </View>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: PREVIEW_BORDER_WIDTH,
    borderColor: colors.outline,
  },
  // At 100%, the copy would be visible while the screen slides in or out.
  offscreen: { position: 'absolute', top: 0, right: '200%' },
}));
