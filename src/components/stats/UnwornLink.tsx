import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { clearFilter, updateFilter } from '../../store/wardrobeViewStore';
import { Card } from '../ui/Card';
import { ActionRow } from '../ui/ListRow';

export function UnwornLink({ count }: { count: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openUnwornItems() {
    clearFilter();
    updateFilter({ isUnwornOnly: true });
    navigation.navigate('Home', { screen: 'Wardrobe' });
  }

  return (
    <Card variant="accent" style={styles.card}>
      <ActionRow icon="sparkles" title={t('stats.unworn', { count })} onPress={openUnwornItems} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
