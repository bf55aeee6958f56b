import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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

export function TitleBar({ title, subtitle, variant = 'detail', children }: TitleBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm">
      {variant === 'detail' && (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      {variant === 'form' && (
        <IconButton icon="close" label={t('common.cancel')} onPress={navigation.goBack} />
      )}
      <Column isFlexible>
        <Text role="heading" variant={variant === 'tab' ? 'title' : 'header'} numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="smallBody" color="mutedText" numberOfLines={2}>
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
