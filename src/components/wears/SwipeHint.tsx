import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSettings, useUpdateSettings } from '../../hooks/settings/useSettings';
import { SPACING } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Explains swipe to delete until the user dismisses it once. */
export function SwipeHint() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  if (useSettings().swipeHintDismissed) {
    return null;
  }
  return (
    <Card variant="accent" style={styles.card}>
      <Icon name="arrow-back-circle-outline" color="accent" />
      <Column isFlexible>
        <Text variant="caption">{t('wears.swipeHint')}</Text>
      </Column>
      <Button
        variant="link"
        label={t('wears.swipeHintDismiss')}
        onPress={() => updateSettings({ swipeHintDismissed: true })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
  },
});
