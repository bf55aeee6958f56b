import { useMemo } from 'react';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getFittedFontSize } from '../../hooks/shared/useFittedFontSize';
import type { ShareCardContent } from '../../modules/share/shareCard';
import { SHARE_CARD_COLORS } from '../../theme/palettes';
import { GarmentGrid } from '../garments/GarmentGrid';
import { HangerMark } from '../garments/HangerMark';
import { Text } from '../ui/Text';
import type { TextProps } from '../ui/Text';

/** The card is designed on a 360 by 450 grid, and every length is multiplied by `scale`. */
const GRID = { width: 360, height: 450, padding: 24 };
const CONTENT_WIDTH = GRID.width - 2 * GRID.padding;
const UNIT_FONT_SIZE = 17;
const UNIT_CHARACTER_WIDTH = 9;
const MAX_ONE_LINE_TITLE_LENGTH = 24;

type CardTextProps = TextProps & { fontSize: number };

function CardText({ fontSize, style, ...props }: CardTextProps) {
  const size = { fontSize, lineHeight: fontSize * 1.22 };
  return <Text color="inverseText" allowFontScaling={false} style={[size, style]} {...props} />;
}

type ShareCardProps = { content: ShareCardContent; width: number; ref: Ref<View> };

export function ShareCard({ content, width, ref }: ShareCardProps) {
  const { t } = useTranslation();
  const { template, garments, title, headline, unit, footnote } = content;
  const scale = width / GRID.width;
  const styles = useMemo(() => createStyles(scale), [scale]);
  const headlineWidth = CONTENT_WIDTH - unit.length * UNIT_CHARACTER_WIDTH;
  const titleFontSize = title.length > MAX_ONE_LINE_TITLE_LENGTH ? 17 : 20;

  return (
    // A flattened view has no native counterpart to capture.
    <View
      ref={ref}
      collapsable={false}
      style={[styles.card, { backgroundColor: SHARE_CARD_COLORS.backgrounds[template] }]}
    >
      <View style={styles.upperCircle} />
      <View style={styles.lowerCircle} />
      <CardText variant="overline" fontSize={12 * scale} style={styles.eyebrow}>
        {t(`share.eyebrows.${template}`)}
      </CardText>
      <View style={styles.panel}>
        <GarmentGrid items={garments} width={(CONTENT_WIDTH - 28) * scale} height={196 * scale} />
      </View>
      <CardText
        variant="section"
        fontSize={titleFontSize * scale}
        numberOfLines={2}
        style={styles.fixed}
      >
        {title}
      </CardText>
      <View style={styles.headline}>
        <CardText
          variant="figure"
          fontSize={getFittedFontSize(headline.length, headlineWidth, 54) * scale}
          style={styles.figure}
        >
          {headline}
        </CardText>
        <CardText variant="strong" fontSize={UNIT_FONT_SIZE * scale}>
          {unit}
        </CardText>
      </View>
      <View style={styles.footer}>
        <CardText
          variant="smallBody"
          fontSize={14 * scale}
          numberOfLines={2}
          style={styles.footnote}
        >
          {footnote}
        </CardText>
        <HangerMark size={20 * scale} />
        <CardText variant="rowTitle" fontSize={14 * scale} style={styles.fixed}>
          {t('common.appName')}
        </CardText>
      </View>
    </View>
  );
}

function createStyles(scale: number) {
  function createCircle(diameter: number, backgroundColor: string) {
    const size = diameter * scale;
    return {
      position: 'absolute',
      width: size,
      height: size,
      borderRadius: size / 2,
      backgroundColor,
    } as const;
  }
  return StyleSheet.create({
    card: {
      width: GRID.width * scale,
      height: GRID.height * scale,
      padding: GRID.padding * scale,
      paddingBottom: 16 * scale,
      overflow: 'hidden',
    },
    upperCircle: {
      ...createCircle(260, SHARE_CARD_COLORS.upperCircle),
      top: -110 * scale,
      right: -80 * scale,
    },
    lowerCircle: {
      ...createCircle(200, SHARE_CARD_COLORS.lowerCircle),
      bottom: -70 * scale,
      left: -90 * scale,
    },
    eyebrow: { flexShrink: 0, letterSpacing: 0.6 * scale, opacity: 0.9 },
    panel: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      marginTop: 14 * scale,
      marginBottom: 16 * scale,
      borderRadius: 20 * scale,
      backgroundColor: SHARE_CARD_COLORS.panel,
    },
    fixed: { flexShrink: 0 },
    headline: { flexDirection: 'row', alignItems: 'baseline', gap: 5 * scale },
    figure: { flexShrink: 0, letterSpacing: -0.8 * scale, fontVariant: ['proportional-nums'] },
    footer: { flexDirection: 'row', alignItems: 'center', gap: 5 * scale, marginTop: 14 * scale },
    footnote: { flex: 1, opacity: 0.9 },
  });
}
