import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

type TitleBarProps = {
  title: string;
  subtitle?: ReactNode;
  /** A `tab` has a large title, a `detail` has Back, and a `form` has Cancel. */
  variant?: 'tab' | 'detail' | 'form';
  /** Icon buttons at the end of the bar. */
  children?: ReactNode;
};

/** A longer title is set smaller when it shares the bar with buttons. */
const MAX_SHORT_TITLE_LENGTH = 15;

export function TitleBar({ title, subtitle, variant = 'detail', children }: TitleBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const screenTitleVariant =
    children && title.length > MAX_SHORT_TITLE_LENGTH ? 'rowTitle' : 'header';
  return (
    <Row gap="sm">
      {variant === 'detail' && (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      {variant === 'form' && (
        <IconButton icon="close" label={t('common.cancel')} onPress={navigation.goBack} />
      )}
      <Column isFlexible>
        <Text
          role="heading"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          variant={variant === 'tab' ? 'title' : screenTitleVariant}
          numberOfLines={2}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text
            variant="smallBody"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            color="mutedText"
            numberOfLines={2}
          >
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      {children}
    </Row>
  );
}
