import { joinDetails } from '../../modules/text/text';
import { Field, useFieldBoxStyle } from './Field';
import type { FieldProps } from './Field';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SelectFieldProps = FieldProps & {
  label: string;
  value: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
};

/** A field whose value is chosen in a sheet or a picker. */
export function SelectField({
  value,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...field
}: SelectFieldProps) {
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(field.error) });
  return (
    <Field {...field}>
      <Touchable label={joinDetails(field.label, value)} onPress={onPress} style={boxStyle}>
        <Column isFlexible>
          <Text color={value === null ? 'mutedText' : 'text'} numberOfLines={2}>
            {value ?? placeholder}
          </Text>
        </Column>
        <Icon name={icon} size={20} />
      </Touchable>
    </Field>
  );
}
