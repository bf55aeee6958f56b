import { ActivityIndicator } from 'react-native';
import { useProgressStore } from '../../store/progressStore';
import { usePalette } from '../../theme/theme';
import { DialogFrame } from './DialogFrame';
import { ProgressBar } from './ProgressBar';
import { Column, Row } from './Stack';

export function ProgressHost() {
  const palette = usePalette();
  const progress = useProgressStore(state => state.progress);
  if (progress === null) {
    return null;
  }
  return (
    <DialogFrame title={progress.label}>
      <Row
        gap="md"
        accessible
        role="progressbar"
        aria-label={progress.label}
        aria-valuenow={Math.round(progress.fraction * 100)}
      >
        <ActivityIndicator aria-hidden color={palette.accent} />
        <Column isFlexible>
          <ProgressBar fraction={progress.fraction} />
        </Column>
      </Row>
    </DialogFrame>
  );
}
