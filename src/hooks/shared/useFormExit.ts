import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showDialog } from '../../store/dialogStore';
import { useSingleFlight } from './useSingleFlight';

/**
 * Asks before the screen closes with `hasChanges`, also on Android Back and the iOS swipe.
 *
 * The returned `submit` runs `save` and, if that resolves with true, calls `onSaved` with the
 * question turned off. It ignores calls during a save and after a successful one.
 */
export function useFormExit(hasChanges: boolean, onSaved: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  function confirmDiscard() {
    return showDialog({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      choices: [{ value: 'discard', label: t('common.discard'), variant: 'destructive' }],
      cancelLabel: t('common.keepEditing'),
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  const submit = useSingleFlight(async (save: () => Promise<boolean>) => {
    if (!isSavedRef.current && (await save())) {
      isSavedRef.current = true;
      Keyboard.dismiss();
      // The user may have left during the save, and must not be sent back a second time.
      if (navigation.isFocused()) {
        onSaved();
      }
    }
  });

  return { submit };
}
