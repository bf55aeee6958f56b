import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes the current screen once it is in front and its record no longer exists. */
export function useCloseWhenMissing(isMissing: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isMissing && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isMissing, navigation]);
}
