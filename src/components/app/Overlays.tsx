import type { ReactNode } from 'react';
import { useDialogStore } from '../../store/dialogStore';
import { useProgressStore } from '../../store/progressStore';
import { usePalette } from '../../theme/theme';
import { DateSheetHost } from '../ui/DateSheetHost';
import { DialogHost } from '../ui/DialogHost';
import { ProgressHost } from '../ui/ProgressHost';
import { Column } from '../ui/Stack';
import { ToastHost } from '../ui/ToastHost';

/** Draws dialogs, progress and toasts over `children`, which screen readers skip while covered. */
export function Overlays({ children }: { children: ReactNode }) {
  const hasDialog = useDialogStore(state => state.dialog !== null);
  const hasProgress = useProgressStore(state => state.progress !== null);
  const { background } = usePalette();
  return (
    <>
      {/* A flattened view would be rebuilt, with the whole navigator, when `aria-hidden` changes. */}
      <Column
        isFlexible
        collapsable={false}
        aria-hidden={hasDialog || hasProgress}
        // Screen transitions would otherwise show the native launch screen behind them.
        style={{ backgroundColor: background }}
      >
        {children}
      </Column>
      <DateSheetHost />
      <ToastHost />
      <DialogHost />
      <ProgressHost />
    </>
  );
}
