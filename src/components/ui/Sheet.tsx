import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntranceStyle } from '../../hooks/shared/useEntranceStyle';
import { CONTENT_COLUMN, RADIUS, SCREEN_GUTTER, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { IconButton } from './IconButton';
import { Scrim } from './Scrim';
import { Column, Row } from './Stack';
import { Text } from './Text';

type SheetProps = {
  title: string;
  /** Fills most of the screen, so that filtering a list does not resize the sheet. */
  isTall?: boolean;
  onClose(): void;
  children: ReactNode;
};

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, isTall, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(80);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Scrim alignment="flex-end" onDismiss={onClose}>
        <Animated.View
          style={[
            styles.sheet,
            isTall && styles.tallSheet,
            { paddingBottom: bottom + SPACING.md },
            entranceStyle,
          ]}
        >
          <View style={styles.handle} />
          <Row>
            <Column isFlexible>
              <Text role="heading" variant="section">
                {title}
              </Text>
            </Column>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </Animated.View>
      </Scrim>
    </Modal>
  );
}

const useStyles = createStyleHook(palette => ({
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  tallSheet: { height: 680 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.border,
  },
}));
