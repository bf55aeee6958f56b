import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { clearFilter, updateFilter } from '../../store/wardrobeViewStore';
import { Card } from '../ui/Card';
import { ActionRow } from '../ui/ListRow';

/** `archivedCount` of the `count` unworn items are archived, and so under the Archived chip. */
export function UnwornLink({ count, archivedCount }: { count: number; archivedCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openUnwornItems() {
    clearFilter();
    updateFilter({ isUnwornOnly: true, isArchivedOnly: archivedCount === count });
    navigation.navigate('Home', { screen: 'Wardrobe' });
  }

  return (
    <Card variant="accent" style={styles.card}>
      <ActionRow
        icon="sparkles"
        title={t('stats.unworn', { count })}
        detail={archivedCount > 0 ? t('items.archivedCount', { count: archivedCount }) : undefined}
        onPress={openUnwornItems}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
