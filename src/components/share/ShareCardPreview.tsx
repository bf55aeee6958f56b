import type { Ref } from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SHARE_CARD_PIXELS } from '../../modules/share/shareCard';
import type { ShareCardContent } from '../../modules/share/shareCard';
import { joinDetails } from '../../modules/text/text';
import { SCREEN_GUTTER } from '../../theme/metrics';
import { ShareCard } from './ShareCard';

const MAX_PREVIEW_WIDTH = 440;

/**
 * Android captures a view at its layout size, so the card is laid out at exactly its pixel size and
 * a parent scales it to fit the screen.
 */
export function ShareCardPreview({
  content,
  cardRef,
}: {
  content: ShareCardContent;
  cardRef: Ref<View>;
}) {
  const previewWidth = Math.min(MAX_PREVIEW_WIDTH, useWindowDimensions().width - 2 * SCREEN_GUTTER);
  const previewHeight = (previewWidth * SHARE_CARD_PIXELS.height) / SHARE_CARD_PIXELS.width;
  const cardWidth = SHARE_CARD_PIXELS.width / PixelRatio.get();
  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails(
        content.title,
        `${content.headline} ${content.unit}`,
        content.footnote,
      )}
      style={[styles.frame, { width: previewWidth, height: previewHeight }]}
    >
      <View
        style={[
          styles.scaler,
          { width: cardWidth, transform: [{ scale: previewWidth / cardWidth }] },
        ]}
      >
        <ShareCard ref={cardRef} content={content} width={cardWidth} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden' },
  scaler: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
