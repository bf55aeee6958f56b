import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ITEM_COLOURS, isPaletteColour, PALETTE_COLOURS } from '../../modules/items/colours';
import { joinDetails } from '../../modules/text/text';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

type ColourFieldProps = { value: string; onChange(colour: string): void };

/** A palette swatch or free text. Tapping the current choice clears it. */
export function ColourField({ value, onChange }: ColourFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFreeText, setIsFreeText] = useState(value !== '' && !isPaletteColour(value));
  const swatchColour = !isFreeText && isPaletteColour(value) ? value : null;

  function selectColour(colour: string, isOther: boolean) {
    setIsFreeText(isOther);
    onChange(colour);
  }

  return (
    <>
      <Field
        label={joinDetails(
          t('items.fields.colour'),
          swatchColour && t(`items.colours.${swatchColour}`),
        )}
      >
        <View style={styles.swatches}>
          {PALETTE_COLOURS.map(colour => (
            <Touchable
              key={colour}
              role="radio"
              label={t(`items.colours.${colour}`)}
              aria-checked={colour === swatchColour}
              onPress={() => selectColour(colour === swatchColour ? '' : colour, false)}
              style={[styles.target, colour === swatchColour && styles.selectedTarget]}
            >
              <View style={[styles.swatch, { backgroundColor: ITEM_COLOURS[colour] }]} />
            </Touchable>
          ))}
          <View style={styles.other}>
            <Chip
              label={t('itemForm.otherColour')}
              groupLabel={t('items.fields.colour')}
              isSelected={isFreeText}
              onPress={() => selectColour('', !isFreeText)}
            />
          </View>
        </View>
      </Field>
      {isFreeText && (
        <TextField
          label={t('itemForm.otherColourLabel')}
          placeholder={t('itemForm.otherColourPlaceholder')}
          value={value}
          onChangeText={onChange}
          autoFocus={value === ''}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(palette => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedTarget: { borderColor: palette.accent },
  swatch: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.switchTrack,
  },
  other: { marginLeft: SPACING.xs },
}));
