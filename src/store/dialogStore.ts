import { create } from 'zustand';

export type DialogRequest<Choice extends string = string> = {
  title: string;
  message?: string;
  /** A small comparison. The first row holds the column headers. */
  table?: string[][];
  /** When given, destructive choices are disabled until the user types it. */
  confirmationWord?: string;
  /** An action that leaves the dialog open. */
  link?: { label: string; onPress: () => void };
  choices?: { value: Choice; label: string; variant?: 'primary' | 'secondary' | 'destructive' }[];
  /** Defaults to "Cancel", or to "OK" when there are no `choices`. */
  cancelLabel?: string;
};

type DialogState = {
  dialog: (DialogRequest & { resolve(choice: string | null): void }) | null;
};

export const useDialogStore = create<DialogState>(() => ({ dialog: null }));

export function closeDialog(choice: string | null): void {
  useDialogStore.getState().dialog?.resolve(choice);
  useDialogStore.setState({ dialog: null });
}

/** Resolves with the chosen value, or with null if the dialog is cancelled or replaced. */
export function showDialog<Choice extends string>(
  request: DialogRequest<Choice>,
): Promise<Choice | null> {
  closeDialog(null);
  return new Promise(resolve => {
    useDialogStore.setState({
      dialog: { ...request, resolve: choice => resolve(choice as Choice | null) },
    });
  });
}
