import { useState } from 'react';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { InlineDatePickerProps } from '../../services/services';
import { useServices } from '../../services/ServicesContext';
import { closeDateSheet, useDateSheetStore } from '../../store/dateSheetStore';
import type { DateSheetRequest } from '../../store/dateSheetStore';
import { useActiveColorScheme, usePalette } from '../../theme/theme';
import { Button } from './Button';
import { Sheet } from './Sheet';

type DateSheetProps = { request: DateSheetRequest; Control: ComponentType<InlineDatePickerProps> };

/** The inline control reports every change, so the day is a draft until Done. */
function DateSheet({ request, Control }: DateSheetProps) {
  const { t } = useTranslation();
  const [draftDay, setDraftDay] = useState(request.value);
  return (
    <Sheet title={request.title} onClose={() => closeDateSheet(null)}>
      <ScrollView contentContainerStyle={styles.control}>
        <Control
          value={draftDay}
          maximumDay={request.maximumDay}
          onChange={setDraftDay}
          colorScheme={useActiveColorScheme()}
          accentColor={usePalette().accent}
        />
      </ScrollView>
      <Button label={t('common.done')} onPress={() => closeDateSheet(draftDay)} />
    </Sheet>
  );
}

export function DateSheetHost() {
  const { datePicker } = useServices();
  const request = useDateSheetStore(state => state.request);
  return (
    request &&
    datePicker.kind === 'inline' && <DateSheet request={request} Control={datePicker.Control} />
  );
}

const styles = StyleSheet.create({ control: { alignItems: 'center' } });
