import { useTranslation } from 'react-i18next';
import type { LogControls } from '../../hooks/wears/useLogControls';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { InlineError } from '../ui/InlineError';
import { Column, Row } from '../ui/Stack';

type LogBarProps = { label: string; controls: LogControls; disabled?: boolean };

/** The footer of Item Detail and Outfit Detail. */
export function LogBar({ label, controls, disabled }: LogBarProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <InlineError message={controls.dateError} />
      <Row>
        <Column isFlexible>
          <Button
            icon="add"
            label={label}
            disabled={disabled}
            onPress={controls.logToday}
            onLongPress={controls.logPickedDay}
          />
        </Column>
        <IconButton
          variant="square"
          icon="calendar-outline"
          label={t('wears.pickDate')}
          disabled={disabled}
          onPress={controls.logPickedDay}
        />
      </Row>
    </Column>
  );
}
