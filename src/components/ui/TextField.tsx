import { useState } from 'react';
import { View } from 'react-native';
import { Field, useFieldBoxStyle } from './Field';
import type { FieldProps } from './Field';
import { Text } from './Text';
import { TextInput } from './TextInput';
import type { TextInputProps } from './TextInput';

type TextFieldProps = TextInputProps & FieldProps & { prefix?: string };

export function TextField({
  label,
  error,
  hint,
  revealKey,
  prefix,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused, hasError: Boolean(error) });
  return (
    <Field label={label} error={error} hint={hint} revealKey={revealKey || isFocused}>
      <View style={boxStyle}>
        {prefix ? <Text color="mutedText">{prefix}</Text> : null}
        <TextInput
          {...inputProps}
          label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
    </Field>
  );
}
