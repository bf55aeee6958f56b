import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/shared/useIsCompact';
import { closeDialog, useDialogStore } from '../../store/dialogStore';
import type { DialogRequest } from '../../store/dialogStore';
import { SPACING } from '../../theme/metrics';
import { Button } from './Button';
import { ComparisonTable } from './ComparisonTable';
import { DialogFrame } from './DialogFrame';
import { Text } from './Text';
import { TextField } from './TextField';

function Dialog({ request }: { request: DialogRequest }) {
  const { title, message, table, confirmationWord, link, choices = [], cancelLabel } = request;
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const isConfirmed = !confirmationWord || typedText.trim().toUpperCase() === confirmationWord;
  const isSideBySide = !useIsCompact() && choices.length === 1;
  const buttonStyle = isSideBySide && styles.sideBySideButton;

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <DialogFrame title={title} onDismiss={() => closeDialog(null)}>
      {message ? (
        <Text variant="smallBody" color="mutedText">
          {message}
        </Text>
      ) : null}
      {table && <ComparisonTable rows={table} />}
      {link && <Button variant="secondary" icon="archive-outline" {...link} />}
      {confirmationWord && (
        <TextField
          label={t('common.typeToConfirm', { word: confirmationWord })}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <View style={[styles.buttons, isSideBySide && styles.sideBySideButtons]}>
        {choices.map(({ value, label, variant }) => (
          <Button
            key={value}
            label={label}
            variant={variant}
            disabled={variant === 'destructive' && !isConfirmed}
            onPress={() => closeDialog(value)}
            style={buttonStyle}
          />
        ))}
        <Button
          variant={choices.length === 0 ? 'primary' : 'secondary'}
          label={cancelLabel ?? t(choices.length === 0 ? 'common.ok' : 'common.cancel')}
          onPress={() => closeDialog(null)}
          style={buttonStyle}
        />
      </View>
    </DialogFrame>
  );
}

export function DialogHost() {
  const dialog = useDialogStore(state => state.dialog);
  return dialog && <Dialog key={dialog.title} request={dialog} />;
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, marginTop: SPACING.xs },
  sideBySideButtons: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  sideBySideButton: { flexGrow: 1, minWidth: '40%' },
});
