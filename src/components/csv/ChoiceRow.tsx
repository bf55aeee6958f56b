import { StyleSheet } from 'react-native';
import { joinDetails } from '../../modules/text/text';
import { Icon } from '../ui/Icon';
import { LIST_ROW_STYLE } from '../ui/ListRow';
import { Row } from '../ui/Stack';
import { OptionLabel } from '../ui/OptionLabel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type ChoiceRowProps = {
  title: string;
  detail?: string;
  value: string;
  /** Greys `value` when it stands for no choice. */
  isUnset?: boolean;
  onPress(): void;
};

/** A list row that shows the current choice, and opens a sheet to change it. */
export function ChoiceRow({ title, detail, value, isUnset, onPress }: ChoiceRowProps) {
  return (
    <Touchable label={joinDetails(title, value)} onPress={onPress} style={LIST_ROW_STYLE}>
      <OptionLabel label={title} detail={detail} />
      <Row gap="xs" style={styles.choice}>
        <Text variant="label" color={isUnset ? 'mutedText' : 'accent'} numberOfLines={2}>
          {value}
        </Text>
        <Icon name="chevron-down" size={18} color="mutedText" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ choice: { maxWidth: '50%' } });
