import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, useFieldBoxStyle } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

type SearchBoxProps = { placeholder: string; value: string; onChange(value: string): void };

export function SearchBox({ placeholder, value, onChange }: SearchBoxProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field revealKey={isFocused} isPinnedToTop>
      <View style={[useFieldBoxStyle({ isFocused }), styles.box]}>
        <Icon name="search-outline" size={19} color="mutedText" />
        <TextInput
          role="searchbox"
          label={placeholder}
          placeholder={placeholder}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
        />
        {value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ box: { paddingRight: 0 } });
