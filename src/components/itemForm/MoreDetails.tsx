import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePickDay } from '../../hooks/dates/usePickDay';
import { useToday } from '../../hooks/dates/useToday';
import type { ItemForm } from '../../hooks/items/useItemForm';
import { useFormatters } from '../../hooks/settings/useFormatters';
import type { Day } from '../../modules/dates/day';
import { estimatePriorWears, WEAR_FREQUENCY_NAMES } from '../../modules/items/ownership';
import { SPACING } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';
import { Field } from '../ui/Field';
import { ActionRow } from '../ui/ListRow';
import { SelectField } from '../ui/SelectField';
import { Column } from '../ui/Stack';
import { TextField } from '../ui/TextField';

/** `trackingStart` is the day up to which earlier wears are estimated. */
type MoreDetailsProps = { form: ItemForm; trackingStart: Day };

function PurchaseDateField({ form }: { form: ItemForm }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const pickDay = usePickDay();
  const { purchaseDate } = form.values;
  const fieldProps = form.getFieldProps('purchaseDate');

  async function chooseDate() {
    const value = purchaseDate !== null && purchaseDate < today ? purchaseDate : today;
    const day = await pickDay({ title: fieldProps.label, value, maximumDay: today });
    if (day !== null) {
      form.setValue('purchaseDate', day);
    }
  }

  return (
    <Column>
      <SelectField
        {...fieldProps}
        icon="calendar-outline"
        value={purchaseDate && formatDate(purchaseDate)}
        placeholder={t('itemForm.chooseDate')}
        onPress={chooseDate}
      />
      {purchaseDate !== null && (
        <Button
          variant="link"
          label={t('itemForm.clearDate')}
          onPress={() => form.setValue('purchaseDate', null)}
          style={styles.clearButton}
        />
      )}
    </Column>
  );
}

function PriorWearsField({ form, trackingStart }: MoreDetailsProps) {
  const { t } = useTranslation();
  const { purchaseDate, priorWearCount } = form.values;
  const canEstimate = purchaseDate !== null && purchaseDate < trackingStart;
  return (
    <Column gap="xs">
      <TextField
        {...form.getFieldProps('priorWearCount')}
        hint={t(canEstimate ? 'itemForm.priorWearsEstimateHint' : 'itemForm.priorWearsHint')}
        placeholder="0"
        value={priorWearCount}
        onChangeText={text => form.setValue('priorWearCount', text)}
        inputMode="numeric"
        returnKeyType="done"
      />
      {canEstimate && (
        <ChipGroup>
          {WEAR_FREQUENCY_NAMES.map(frequency => {
            const estimate = String(estimatePriorWears(frequency, purchaseDate, trackingStart));
            return (
              <Chip
                key={frequency}
                role="button"
                label={t(`items.frequencies.${frequency}`)}
                onPress={() => form.setValue('priorWearCount', estimate)}
              />
            );
          })}
        </ChipGroup>
      )}
    </Column>
  );
}

/** The optional fields. They start open if any is filled, and open when one has an error. */
export function MoreDetails({ form, trackingStart }: MoreDetailsProps) {
  const { t } = useTranslation();
  const { brand, purchaseDate, priorWearCount, notes } = form.values;
  const [isOpen, setIsOpen] = useState(Boolean(brand || purchaseDate || priorWearCount || notes));
  // Each tap that opens the section scrolls it into view.
  const [openCount, setOpenCount] = useState(0);
  if (form.hasDetailError && !isOpen) {
    setIsOpen(true);
  }

  function toggleSection() {
    setIsOpen(!isOpen);
    setOpenCount(isOpen ? 0 : openCount + 1);
  }

  return (
    <Field revealKey={openCount}>
      <ListCard>
        <ActionRow
          title={t('itemForm.moreDetails')}
          detail={t('itemForm.moreDetailsSummary')}
          trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
          isExpanded={isOpen}
          onPress={toggleSection}
        />
        {isOpen && (
          <Column gap="md" style={styles.fields}>
            <TextField
              {...form.getFieldProps('brand')}
              value={brand}
              onChangeText={text => form.setValue('brand', text)}
              autoCapitalize="words"
              autoCorrect={false}
            />
            <PurchaseDateField form={form} />
            <PriorWearsField form={form} trackingStart={trackingStart} />
            <TextField
              {...form.getFieldProps('notes')}
              value={notes}
              onChangeText={text => form.setValue('notes', text)}
              multiline
            />
          </Column>
        )}
      </ListCard>
    </Field>
  );
}

const styles = StyleSheet.create({
  fields: { padding: SPACING.lg },
  clearButton: { alignSelf: 'flex-end', marginBottom: -SPACING.md },
});
