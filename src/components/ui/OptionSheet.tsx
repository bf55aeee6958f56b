import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { joinDetails } from '../../modules/text/text';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Icon } from './Icon';
import { OptionLabel } from './OptionLabel';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Option<Value> = { value: Value; label: string; detail?: string | null };

type OptionSheetProps<Value> = {
  title: string;
  options: readonly Option<Value>[];
  selectedValue: Value | undefined;
  /** Shows a search box. The caller filters `options`. */
  search?: { placeholder: string; value: string; onChange(value: string): void };
  renderLeading?(value: Value): ReactNode;
  onSelect(value: Value): void;
  onClose(): void;
};

/** A list of choices, where one tap selects and closes. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>) {
  const { title, options, selectedValue, search, renderLeading, onSelect, onClose } = props;
  const { t } = useTranslation();
  const styles = useStyles();

  function renderOption({ item: { value, label, detail } }: { item: Option<Value> }) {
    const isSelected = value === selectedValue;
    return (
      <Touchable
        role="radio"
        label={joinDetails(label, detail)}
        aria-checked={isSelected}
        onPress={() => {
          onClose();
          onSelect(value);
        }}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        {renderLeading?.(value)}
        <OptionLabel label={label} detail={detail} />
        {isSelected && <Icon name="checkmark-circle" color="accent" />}
      </Touchable>
    );
  }

  return (
    <Sheet title={title} isTall={search !== undefined} onClose={onClose}>
      {search && <SearchBox {...search} />}
      <FlatList
        data={options}
        keyExtractor={option => String(option.value)}
        renderItem={renderOption}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ListEmptyComponent={
          <Text variant="smallBody" color="mutedText" isCentered style={styles.noMatch}>
            {t('common.noMatch')}
          </Text>
        }
      />
    </Sheet>
  );
}

const useStyles = createStyleHook(palette => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 50,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.card,
  },
  selectedOption: { borderColor: palette.accentBorder, backgroundColor: palette.accentFill },
  noMatch: { padding: SPACING.xxl },
}));
